import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

const SWATCH_SIZE = 16;

interface HazardSwatchProps {
  /** The colour on the map. Without one, the swatch is a dash: an outline would read as a checkbox. */
  color?: string;
  isLine?: boolean;
}

export function HazardSwatch({ color, isLine = false }: HazardSwatchProps): ReactElement {
  const { colors } = useTheme();
  if (color === undefined) return <Icon name="remove" size={SWATCH_SIZE} color="textSecondary" />;

  // The outline keeps the darkest official colours visible in the dark theme.
  const colorStyle = { backgroundColor: color, borderColor: colors.controlBorder };
  return <View style={[styles.swatch, isLine && styles.line, colorStyle]} />;
}

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 4, borderWidth: 1 },
  line: { height: 6 },
});
