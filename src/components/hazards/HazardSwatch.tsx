import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface HazardSwatchProps {
  /** The colour on the map. Without one, the swatch is an empty outline. */
  color?: string;
  isLine?: boolean;
}

export function HazardSwatch({ color, isLine = false }: HazardSwatchProps): ReactElement {
  const { colors } = useTheme();
  // The outline keeps the darkest official colours visible in the dark theme.
  const colorStyle = { backgroundColor: color, borderColor: colors.controlBorder };
  return <View style={[styles.swatch, isLine && styles.line, colorStyle]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 1 },
  line: { height: 6 },
});
