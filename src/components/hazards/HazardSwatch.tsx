import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { textSizes, type TextVariant } from '@/theme';

const SWATCH_SIZE = 16;

interface HazardSwatchProps {
  /** The colour on the map. Without one, the swatch is a dash: an outline would read as a checkbox. */
  color?: string;
  isLine?: boolean;
  /** The variant of the adjacent text. */
  textVariant?: TextVariant;
}

/** Centred on the first line of the adjacent text. */
export function HazardSwatch({
  color,
  isLine = false,
  textVariant = 'caption',
}: HazardSwatchProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The outline keeps the darkest official colours visible in the dark theme.
  const colorStyle = { backgroundColor: color, borderColor: colors.controlBorder };

  return (
    <View style={[styles.firstLine, { minHeight: textSizes[textVariant].lineHeight * fontScale }]}>
      {color === undefined ? (
        <Icon name="remove" size={SWATCH_SIZE} color="textSecondary" />
      ) : (
        <View style={[styles.swatch, isLine && styles.line, colorStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center' },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 4, borderWidth: 1 },
  line: { height: 6 },
});
