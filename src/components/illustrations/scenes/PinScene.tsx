import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function PinScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <Path
        d="M100 148 C84 124 67 106 67 84 A33 33 0 0 1 133 84 C133 106 116 124 100 148 Z"
        fill={colors.ink}
        stroke={colors.paper}
        strokeWidth={4}
      />
      <Circle cx={100} cy={84} r={12} fill={colors.sky} />
    </G>
  );
}
