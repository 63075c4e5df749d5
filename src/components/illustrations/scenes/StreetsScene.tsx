import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';

export function StreetsScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Circle cx={32} cy={32} r={45} fill={colors.green} />
      <Path d="M0 172 Q90 144 200 172 V200 H0 Z" fill={colors.water} />
      <Path
        d="M66 0 V156 M134 0 V160 M0 84 H200 M0 131 H200"
        stroke={colors.paper}
        strokeWidth={10}
      />
    </G>
  );
}
