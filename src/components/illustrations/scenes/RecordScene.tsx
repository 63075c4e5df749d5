import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function RecordScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <HillsScene colors={colors} />
      <Rect
        x={58}
        y={44}
        width={84}
        height={116}
        rx={10}
        fill={colors.paper}
        stroke={colors.ink}
        strokeWidth={5}
      />
      <Rect x={82} y={35} width={36} height={18} rx={6} fill={colors.beacon} />
      <Path d="M92 80 H126 M92 104 H126 M92 128 H112" stroke={colors.shade} strokeWidth={7} />
      <Path d="M76 80 H76.1 M76 104 H76.1 M76 128 H76.1" stroke={colors.ink} strokeWidth={10} />
    </G>
  );
}
