import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { facilityColors } from '@/theme';

import type { ScenePartProps } from '../sceneProps';

export function AedSign({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect
        x={-13}
        y={-13}
        width={26}
        height={26}
        rx={9}
        fill={facilityColors.aed}
        stroke={colors.highlight}
        strokeWidth={2}
      />
      <Path
        d="M0 7.5 C-13 -2 -5 -10.5 0 -4.5 C5 -10.5 13 -2 0 7.5 Z"
        fill={facilityColors.symbol}
      />
      <Path d="M1 -3.5 L-2.5 1 H-0.3 L-1 4.5 L2.5 -0.3 H0.3 Z" fill={facilityColors.aed} />
    </G>
  );
}
