import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SCREEN_INSET, spacing } from '@/theme';

interface ActionFooterProps {
  children: ReactNode;
}

/** Keeps a screen's main actions within reach of the thumb and above the home indicator. */
export function ActionFooter({ children }: ActionFooterProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          // Fades the content out, as above the tab bar.
          boxShadow: `0 0 6px 4px ${colors.background}`,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
