import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Hides the fragments of rows that would show, and take taps, around the floating tab bar. */
export function TabBarBackdrop(): ReactElement {
  const { colors } = useTheme();
  const height = useBottomTabBarHeight();
  return <View style={[styles.backdrop, { height, backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
