import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses the gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_INSET, spacing } from '@/theme';

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls sideways from edge to edge, inside a parent that has the screen inset. */
export function ChipRow({ children, ref }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_INSET },
  content: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: SCREEN_INSET },
});
