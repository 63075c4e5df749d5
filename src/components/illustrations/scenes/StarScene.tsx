import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function StarScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <Path
        d="M100 54 L114 85 L147 88 L122 110 L129 143 L100 126 L71 143 L78 110 L53 88 L86 85 Z"
        fill={colors.beacon}
        stroke={colors.highlight}
        strokeWidth={5}
      />
    </G>
  );
}
