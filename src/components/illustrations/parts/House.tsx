import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { ScenePartProps } from '../sceneProps';

export function House({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-17 20 V-4 L0 -18 L17 -4 V20 Z" fill={colors.paper} />
      <Path d="M-21 -1 L0 -18 L21 -1" fill="none" stroke={colors.ink} strokeWidth={4} />
      <Rect x={-5} y={5} width={10} height={15} rx={2} fill={colors.beacon} />
    </G>
  );
}
