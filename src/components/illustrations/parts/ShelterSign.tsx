import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { facilityColors } from '@/theme';

import type { ScenePartProps } from '../sceneProps';

export function ShelterSign({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect
        x={-17}
        y={-17}
        width={34}
        height={34}
        rx={8}
        fill={facilityColors.shelter}
        stroke={colors.highlight}
        strokeWidth={2}
      />
      <Path
        d="M0 -10 L11 0 H7.5 V9 H2.5 V2.5 H-2.5 V9 H-7.5 V0 H-11 Z"
        fill={facilityColors.symbol}
      />
    </G>
  );
}
