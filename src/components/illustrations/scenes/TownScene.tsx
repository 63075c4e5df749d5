import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { House } from '../parts/House';
import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function TownScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Circle cx={136} cy={62} r={18} fill={colors.beacon} />
      <Path d="M46 76 H84 M60 66 H76 M112 84 H140" stroke={colors.paper} strokeWidth={14} />
      <HillsScene colors={colors} />
      <House colors={colors} x={56} y={144} scale={0.8} />
      <House colors={colors} x={100} y={139} scale={1.15} />
      <House colors={colors} x={144} y={144} scale={0.8} />
    </G>
  );
}
