import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';

export function HillsScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Path
        d="M0 140 Q45 96 100 140 Q150 108 200 132 V200 H0 Z"
        fill={colors.shade}
        opacity={0.6}
      />
      <Path d="M0 162 Q100 138 200 162 V200 H0 Z" fill={colors.green} />
    </G>
  );
}
