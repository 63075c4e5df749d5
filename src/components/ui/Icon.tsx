import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme';
import { PICTOGRAMS, type PictogramName } from '@/theme/pictograms';

export type IconName = keyof typeof Ionicons.glyphMap | PictogramName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

function isPictogramName(name: IconName): name is PictogramName {
  return name in PICTOGRAMS;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'primary', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], style, 'aria-hidden': true };

  return isPictogramName(name) ? (
    <MaterialCommunityIcons name={PICTOGRAMS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}
