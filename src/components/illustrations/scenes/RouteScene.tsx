import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { AedSign } from '../parts/AedSign';
import { PositionDot } from '../parts/PositionDot';
import { ShelterSign } from '../parts/ShelterSign';
import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function RouteScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <Path
        d="M66 124 V84 H134 V66"
        fill="none"
        stroke={colors.route}
        strokeWidth={4}
        strokeDasharray="0.1 7.9"
      />
      <PositionDot colors={colors} x={66} y={131} />
      <ShelterSign colors={colors} x={134} y={50} />
      <AedSign colors={colors} x={160} y={127} scale={0.9} />
    </G>
  );
}
