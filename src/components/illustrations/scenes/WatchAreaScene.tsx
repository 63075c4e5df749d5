import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Bell } from '../parts/Bell';
import { House } from '../parts/House';
import { PositionDot } from '../parts/PositionDot';
import type { SceneProps } from '../sceneProps';
import { StreetsScene } from './StreetsScene';

export function WatchAreaScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <StreetsScene colors={colors} />
      <Circle
        cx={106}
        cy={96}
        r={50}
        fill={colors.water}
        fillOpacity={0.85}
        stroke={colors.route}
        strokeWidth={2.5}
        strokeDasharray="5 7"
      />
      <House colors={colors} x={106} y={96} scale={1.25} />
      <Circle cx={146} cy={58} r={20} fill={colors.paper} />
      <Bell colors={colors} x={146} y={58} scale={0.36} />
      <PositionDot colors={colors} x={44} y={131} scale={0.85} />
    </G>
  );
}
