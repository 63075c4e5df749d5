import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCROLL_EVENT_INTERVAL_MS } from '@/constants/scroll';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import { SCREEN_INSET, spacing } from '@/theme';

import { ScrollEdge } from './ScrollEdge';

interface ScrollContentProps {
  /** The height of whatever covers the bottom of the screen. */
  bottomInset: number;
  children: ReactNode;
}

export function ScrollContent({ bottomInset, children }: ScrollContentProps): ReactElement {
  const [isScrolled, handleScroll] = useIsScrolled();

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}>
        {children}
      </ScrollView>
    </>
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
