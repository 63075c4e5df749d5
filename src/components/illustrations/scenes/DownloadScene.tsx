import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { AedSign } from '../parts/AedSign';
import { ShelterSign } from '../parts/ShelterSign';
import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function DownloadScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <ShelterSign colors={colors} x={150} y={58} scale={0.8} />
      <AedSign colors={colors} x={44} y={131} scale={0.85} />
      <Circle cx={100} cy={104} r={36} fill={colors.ink} stroke={colors.paper} strokeWidth={5} />
      <Path
        d="M100 85 V110 M89 100 L100 111 L111 100 M85 121 H115"
        fill="none"
        stroke={colors.sky}
        strokeWidth={5}
      />
    </G>
  );
}
