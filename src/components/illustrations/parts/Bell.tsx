import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { ScenePartProps } from '../sceneProps';

export function Bell({ colors, x, y, scale = 1 }: ScenePartProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cy={27} r={8} fill={colors.beacon} />
      <Path
        d="M0 -36 C3 -36 5 -34 5 -30 C17 -27 22 -18 22 -6 C22 8 25 12 29 17 C32 21 30 25 25 25 H-25 C-30 25 -32 21 -29 17 C-25 12 -22 8 -22 -6 C-22 -18 -17 -27 -5 -30 C-5 -34 -3 -36 0 -36 Z"
        fill={colors.ink}
      />
    </G>
  );
}
