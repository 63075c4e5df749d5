import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { ArContent } from '@/hooks/guidance/useArView';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

const HINT_ICONS = {
  holdUpright: 'phone-portrait-outline',
  emptyRange: 'information-circle-outline',
  emptyDirection: 'sync-outline',
  standStill: 'hand-left-outline',
} satisfies Record<string, IconName>;

interface ArHintProps {
  content: ArContent | null;
  hasFacilitiesInRange: boolean;
}

function getHint({ content, hasFacilitiesInRange }: ArHintProps): keyof typeof HINT_ICONS {
  if (content === null) return 'holdUpright';
  if (!hasFacilitiesInRange) return 'emptyRange';
  return content.sites.length === 0 ? 'emptyDirection' : 'standStill';
}

export function ArHint(props: ArHintProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hint = getHint(props);

  return (
    <View style={[styles.hint, { backgroundColor: colors.background }]}>
      {!isLargeText && <Icon name={HINT_ICONS[hint]} color="text" />}
      <Typography style={isLargeText && styles.centeredText}>
        {t(`guidance.ar.hints.${hint}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  centeredText: { textAlign: 'center' },
});
