import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Bell } from '../parts/Bell';
import { House } from '../parts/House';
import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function RingingBellScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <HillsScene colors={colors} />
      <House colors={colors} x={62} y={151} scale={0.7} />
      <House colors={colors} x={138} y={151} scale={0.7} />
      <Bell colors={colors} x={100} y={84} scale={1.1} />
      <Path
        d="M60 58 Q48 76 56 96 M140 58 Q152 76 144 96 M45 50 Q29 76 40 103 M155 50 Q171 76 160 103"
        fill="none"
        stroke={colors.beacon}
        strokeWidth={4.5}
      />
    </G>
  );
}
