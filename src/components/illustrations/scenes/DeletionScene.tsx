import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function DeletionScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <HillsScene colors={colors} />
      <Path
        d="M64 80 H136 L130 151 Q129 160 120 160 H80 Q71 160 70 151 Z"
        fill={colors.paper}
        stroke={colors.ink}
        strokeWidth={5}
      />
      <Path
        d="M85 100 L87 140 M100 100 V140 M115 100 L113 140"
        stroke={colors.shade}
        strokeWidth={7}
      />
      <G transform="rotate(-12 58 68)">
        <Path d="M87 58 V47 H113 V58" fill="none" stroke={colors.ink} strokeWidth={5} />
        <Rect x={56} y={57} width={88} height={14} rx={7} fill={colors.beacon} />
      </G>
    </G>
  );
}
