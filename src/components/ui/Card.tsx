import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, borderRadius: radius.card, borderWidth: 1 },
});
