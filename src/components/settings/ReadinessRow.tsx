import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { Typography } from '@/components/ui/Typography';
import type { ReadinessItem, ReadinessState } from '@/domain/readiness/readiness';
import { useReadinessActions } from '@/hooks/settings/useReadinessActions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radius, spacing } from '@/theme';

const ITEM_ICONS: Record<ReadinessItem, IconName> = {
  offlineData: 'cloud-download-outline',
  notifications: 'notifications-outline',
  backgroundLocation: 'navigate-outline',
  pushConnection: 'radio-outline',
  lastContact: 'time-outline',
};
/** With less room for the texts, the fix button moves below them. */
const MIN_TEXT_WIDTH = 150;

interface ReadinessRowProps {
  item: ReadinessItem;
  state: ReadinessState;
  /** What the row says in each state. */
  texts: Partial<Record<ReadinessState, string>>;
}

export function ReadinessRow({ item, state, texts }: ReadinessRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { fixItem } = useReadinessActions();
  const label = t(`settings.readiness.items.${item}`);
  const fix = t(`settings.readiness.fixes.${item}`);

  if (state === 'needsFix') {
    return (
      <View style={styles.fixRow}>
        <View style={[styles.problem, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <RowContent icon={ITEM_ICONS[item]} label={label} description={texts.needsFix} />
        </View>
        <Button
          isCompact
          label={fix}
          accessibilityLabel={t('settings.readiness.fixLabel', { item: label, fix })}
          onPress={() => fixItem(item)}
          style={styles.fixButton}
        />
      </View>
    );
  }

  const color = state === 'ready' ? 'success' : 'textSecondary';
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <Icon name={ITEM_ICONS[item]} size={22} />}
      <View style={styles.texts}>
        <Typography>{label}</Typography>
        <View style={styles.value}>
          <Icon name={state === 'ready' ? 'checkmark-circle' : 'sync'} size={18} color={color} />
          <Typography color={color}>{texts[state]}</Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fixRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  // The texts take the free width of a shared row; the button fills a row of its own.
  problem: { flexGrow: 100, flexShrink: 1 },
  fixButton: { flexGrow: 1, minWidth: 76, marginVertical: spacing.xs, borderRadius: radius.full },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
