import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { lightIllustrationColors } from '@/theme/illustrationColors';

import type { SceneProps } from '../sceneProps';

const SYMBOL_PATHS = {
  unavailable: 'M-7 -7 L7 7 M7 -7 L-7 7',
  unknown: 'M-6 -6 C-6 -14 7 -13 6.5 -6 C6 -2 0 -2 0 3 M0 11 V11.1',
  error: 'M0 -11 V2 M0 11 V11.1',
};

export type BadgeSymbol = keyof typeof SYMBOL_PATHS;

interface StatusBadgeProps extends SceneProps {
  symbol: BadgeSymbol;
}

export function StatusBadge({ colors, symbol }: StatusBadgeProps): ReactElement {
  return (
    <G transform="translate(142 140)">
      <Circle r={23} fill={colors.beacon} stroke={colors.sky} strokeWidth={4} />
      <Path
        d={SYMBOL_PATHS[symbol]}
        fill="none"
        stroke={lightIllustrationColors.ink}
        strokeWidth={4.5}
      />
    </G>
  );
}
