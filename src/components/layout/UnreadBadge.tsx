import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

const MAX_BADGE_COUNT = 99;
/** Tighter than a label's, so that the badge stays inside the tab bar with large text. */
const LINE_HEIGHT = 14;
const VERTICAL_PADDING = 2;

interface UnreadBadgeProps {
  unreadCount: number;
}

/** Overlaps the top right corner of a tab's icon. With large text it stands beside the icon. */
export function UnreadBadge({ unreadCount }: UnreadBadgeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const diameter = LINE_HEIGHT * useWindowDimensions().fontScale + 2 * VERTICAL_PADDING;

  return (
    <View style={[styles.anchor, isLargeText && styles.besideIcon]}>
      <View style={[styles.badge, { minWidth: diameter, backgroundColor: colors.danger }]}>
        <Typography variant="label" color="onDanger" language="en" isBold style={styles.count}>
          {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the icon, which would otherwise limit the badge's width.
  anchor: {
    position: 'absolute',
    left: 16,
    top: -6,
    width: 64,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  besideIcon: { left: '100%', top: -5 },
  badge: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.full,
  },
  count: { lineHeight: LINE_HEIGHT },
});
