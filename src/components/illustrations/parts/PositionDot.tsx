import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { ScenePartProps } from '../sceneProps';

export function PositionDot({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={19} fill={colors.route} opacity={0.18} />
      <Circle r={7} fill={colors.route} stroke={colors.highlight} strokeWidth={2.5} />
    </G>
  );
}
