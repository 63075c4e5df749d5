import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorToken, textSizes, type TextVariant } from '@/theme';

import { Icon, type IconName } from './Icon';

interface FirstLineIconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** The variant of the adjacent text. */
  textVariant?: TextVariant;
}

/** An icon centred on the first line of the adjacent text, at any font scale. */
export function FirstLineIcon({
  textVariant = 'body',
  ...iconProps
}: FirstLineIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.line, { minHeight: textSizes[textVariant].lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
