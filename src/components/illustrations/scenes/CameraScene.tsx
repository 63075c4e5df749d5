import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ShelterSign } from '../parts/ShelterSign';
import type { SceneProps } from '../sceneProps';

export function CameraScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Path d="M0 200 V70 H34 V100 H58 V140 H142 V92 H170 V62 H200 V200 Z" fill={colors.shade} />
      <Rect x={62} y={34} width={76} height={138} rx={14} fill={colors.water} />
      <Path d="M64 170 V112 H80 V128 H120 V106 H136 V170 Z" fill={colors.paper} />
      <Path d="M95 128 H105 L124 170 H76 Z" fill={colors.shade} />
      <Rect
        x={62}
        y={34}
        width={76}
        height={138}
        rx={14}
        fill="none"
        stroke={colors.ink}
        strokeWidth={5}
      />
      <Path d="M108 88 V112" stroke={colors.ink} strokeWidth={2} />
      <Circle cx={108} cy={114} r={3.5} fill={colors.ink} />
      <Rect
        x={76}
        y={56}
        width={84}
        height={34}
        rx={9}
        fill={colors.paper}
        stroke={colors.shade}
        strokeWidth={1.5}
      />
      <ShelterSign colors={colors} x={94} y={73} scale={0.7} />
      <Path d="M114 68 H149 M114 79 H135" stroke={colors.shade} strokeWidth={5} />
    </G>
  );
}
