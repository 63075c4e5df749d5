import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { ScenePartProps } from '../sceneProps';

export function Person({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cy={-22} r={11} fill={colors.ink} />
      <Path d="M-16 28 V8 A16 16 0 0 1 16 8 V28 Z" fill={colors.ink} />
    </G>
  );
}
