import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, type Tone, TONE_COLORS } from '@/theme';

export interface ListNoteProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** A second line. With large text it passes below the action, which would leave it too narrow. */
  detail?: string;
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

/** A one-row callout, because the half-open sheet has no room for a full one above its rows. */
export function ListNote({ tone, icon, message, detail, action }: ListNoteProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const detailText = detail && (
    <Typography variant="caption" color={foreground}>
      {detail}
    </Typography>
  );

  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.message}>
        <Typography variant="caption" color={foreground}>
          {message}
        </Typography>
        {!isLargeText && detailText}
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}>
          <Typography color={foreground} isBold style={styles.actionLabel}>
            {action.label}
          </Typography>
        </Touchable>
      )}
      {isLargeText && detailText && <View style={styles.detailRow}>{detailText}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  message: { flex: 1, minWidth: '60%', paddingVertical: spacing.xxs },
  detailRow: { width: '100%', marginTop: -spacing.xxs, paddingBottom: spacing.xxs },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
