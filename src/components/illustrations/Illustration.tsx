import { type ComponentType, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Circle, ClipPath, Defs, G, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { darkIllustrationColors, lightIllustrationColors } from '@/theme/illustrationColors';

import { type BadgeSymbol, StatusBadge } from './parts/StatusBadge';
import type { SceneProps } from './sceneProps';
import { CameraScene } from './scenes/CameraScene';
import { CompassScene } from './scenes/CompassScene';
import { DeletionScene } from './scenes/DeletionScene';
import { DownloadScene } from './scenes/DownloadScene';
import { FamilyScene } from './scenes/FamilyScene';
import { PinScene } from './scenes/PinScene';
import { RecordScene } from './scenes/RecordScene';
import { RingingBellScene } from './scenes/RingingBellScene';
import { RouteScene } from './scenes/RouteScene';
import { SearchScene } from './scenes/SearchScene';
import { StarScene } from './scenes/StarScene';
import { TownScene } from './scenes/TownScene';
import { WatchAreaScene } from './scenes/WatchAreaScene';

interface IllustrationDefinition {
  Scene: ComponentType<SceneProps>;
  badge?: BadgeSymbol;
}

const ILLUSTRATIONS = {
  location: { Scene: RouteScene },
  camera: { Scene: CameraScene },
  notifications: { Scene: RingingBellScene },
  download: { Scene: DownloadScene },
  alerts: { Scene: WatchAreaScene },
  notices: { Scene: TownScene },
  family: { Scene: FamilyScene },
  history: { Scene: RecordScene },
  deletion: { Scene: DeletionScene },
  favourites: { Scene: StarScene },
  search: { Scene: SearchScene },
  noFacilities: { Scene: SearchScene, badge: 'unknown' },
  noData: { Scene: PinScene, badge: 'unknown' },
  noLocation: { Scene: PinScene, badge: 'unavailable' },
  noSensor: { Scene: CompassScene, badge: 'unavailable' },
  noCamera: { Scene: CameraScene, badge: 'unavailable' },
  offline: { Scene: DownloadScene, badge: 'unavailable' },
  error: { Scene: RecordScene, badge: 'error' },
} satisfies Record<string, IllustrationDefinition>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  const colors = useTheme().isDark ? darkIllustrationColors : lightIllustrationColors;
  const clipId = useId();
  const { Scene, badge }: IllustrationDefinition = ILLUSTRATIONS[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={100} cy={100} r={97} />
          </ClipPath>
        </Defs>
        <Circle cx={100} cy={100} r={97} fill={colors.sky} />
        <G clipPath={`url(#${clipId})`} strokeLinecap="round" strokeLinejoin="round">
          <Scene colors={colors} />
          {badge && <StatusBadge colors={colors} symbol={badge} />}
        </G>
        <Circle cx={100} cy={100} r={97} fill="none" stroke={colors.paper} strokeWidth={5} />
      </Svg>
    </View>
  );
}
