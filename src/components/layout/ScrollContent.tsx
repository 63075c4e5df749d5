import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_INSET, spacing } from '@/theme';

interface ScrollContentProps {
  /** The height of whatever covers the bottom of the screen. */
  bottomInset: number;
  children: ReactNode;
}

export function ScrollContent({ bottomInset, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: spacing.xxs,
  },
});
