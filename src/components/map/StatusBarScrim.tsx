import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { spacing } from '@/theme';
import { mapColors } from '@/theme/mapColors';

/** Keeps the status bar legible over the labels and pins of a map that reaches the top of the screen. */
export function StatusBarScrim(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <FocusedStatusBar contentColor="dark" />
      <LinearGradient
        colors={mapColors.statusBarScrim}
        locations={[0.6, 1]}
        style={[styles.scrim, { height: insets.top + spacing.md }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
