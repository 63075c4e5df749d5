import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ShelterSign } from '../parts/ShelterSign';
import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function SearchScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <Path d="M121 121 L146 146" stroke={colors.ink} strokeWidth={13} />
      <Circle cx={92} cy={92} r={38} fill={colors.paper} stroke={colors.ink} strokeWidth={7} />
      <ShelterSign colors={colors} x={92} y={92} scale={1.1} />
    </G>
  );
}
