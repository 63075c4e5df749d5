import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '@/components/form/DeleteButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStoredChange } from '@/hooks/useStoredChange';
import { useTheme } from '@/hooks/useTheme';
import type { AppThunk } from '@/redux/store';
import { radius, spacing, TONE_COLORS } from '@/theme';
import type { CheckResult } from '@/types/safety';

import { RESULT_APPEARANCE } from './resultAppearance';

const BADGE_SIZE = 40;

interface RecordCardProps {
  result: CheckResult;
  title: string;
  /** The formatted date and time. */
  time: string;
  /** The thunk that deletes the record. */
  deletion: AppThunk;
  children: ReactNode;
}

/** An entry of the status history or of a check log. */
export function RecordCard({
  result,
  title,
  time,
  deletion,
  children,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const applyChange = useStoredChange();
  const { icon, tone } = RESULT_APPEARANCE[result];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            <Icon name={icon} size={22} color={foreground} />
          </View>
        )}
        <View style={styles.texts}>
          <Typography variant="subheading">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {time}
          </Typography>
        </View>
        <DeleteButton
          isIconOnly
          label={t('safety.record.delete', { time })}
          dialogTitle={t('safety.record.deleteTitle')}
          dialogMessage={t('safety.record.deleteMessage', { time })}
          onDelete={() => applyChange(deletion, t('safety.record.deleted'))}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  // The delete button's target extends into the card's padding.
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.sm },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
