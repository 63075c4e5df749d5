import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOriginNote } from '@/hooks/map/useOriginNote';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing, TONE_COLORS } from '@/theme';

/** A one-row callout, because the half-open sheet has no room for a full one above its rows. */
export function OriginNote(): ReactElement | null {
  const { colors } = useTheme();
  const note = useOriginNote();
  if (note === null) return null;

  const { foreground, background } = TONE_COLORS[note.tone];
  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      <Icon name={note.icon} color={foreground} />
      <Typography variant="caption" color={foreground} style={styles.message}>
        {note.message}
      </Typography>
      {note.action && (
        <Touchable
          accessibilityLabel={note.action.accessibilityLabel}
          onPress={note.action.onPress}
          style={styles.action}>
          <Typography color={foreground} isBold style={styles.actionLabel}>
            {note.action.label}
          </Typography>
        </Touchable>
      )}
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
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
