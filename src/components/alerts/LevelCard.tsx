import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';
import type { NoticeColors } from '@/theme/alertLevelColors';

interface LevelCardProps {
  noticeColors: NoticeColors;
  header: ReactNode;
  isCompact?: boolean;
  children: ReactNode;
}

/** A card whose header and outline have the colour of a notice. */
export function LevelCard({
  noticeColors,
  header,
  isCompact = false,
  children,
}: LevelCardProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: noticeColors.border }]}>
      <View
        style={[
          isCompact ? styles.compactHeader : styles.section,
          { backgroundColor: noticeColors.background },
        ]}>
        {header}
      </View>
      <View
        style={[
          isCompact ? styles.compactBody : styles.section,
          isCompact && isLargeText && styles.largeTextBody,
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  section: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  compactHeader: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  compactBody: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  // The leading of large text already separates the parts.
  largeTextBody: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});
