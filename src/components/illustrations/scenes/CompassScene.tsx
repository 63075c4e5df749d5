import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function CompassScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <HillsScene colors={colors} />
      <Circle cx={100} cy={96} r={52} fill={colors.paper} stroke={colors.ink} strokeWidth={6} />
      <Path
        d="M100 54 V60 M100 132 V138 M58 96 H64 M136 96 H142"
        stroke={colors.shade}
        strokeWidth={4}
      />
      <Path
        d="M117 71 L108 123 L95 104 L72 99 Z"
        fill={colors.ink}
        stroke={colors.ink}
        strokeWidth={3}
      />
    </G>
  );
}
