import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Person } from '../parts/Person';
import type { SceneProps } from '../sceneProps';
import { HillsScene } from './HillsScene';

export function FamilyScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <HillsScene colors={colors} />
      <Path d="M46 162 V80 L100 38 L154 80 V162 Z" fill={colors.paper} />
      <Path d="M36 87 L100 38 L164 87" fill="none" stroke={colors.ink} strokeWidth={7} />
      <Path d="M100 98 C78 82 91 67 100 78 C109 67 122 82 100 98 Z" fill={colors.beacon} />
      <Person colors={colors} x={70} y={137} scale={0.9} />
      <Person colors={colors} x={100} y={145} scale={0.6} />
      <Person colors={colors} x={130} y={137} scale={0.9} />
    </G>
  );
}
