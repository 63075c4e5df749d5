import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';

import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@/constants/mapZoom';
import type { MapTileLayer } from '@/types/map';

interface NativeTileLayerProps {
  layer: MapTileLayer;
  directoryUri: string;
  zIndex: number;
}

export function NativeTileLayer({
  layer,
  directoryUri,
  zIndex,
}: NativeTileLayerProps): ReactElement {
  // `minimumZ` stays unset: below it, Android's tile provider dereferences a null URL.
  const sharedProps = {
    tileSize: TILE_SIZE_PX,
    maximumNativeZ: MAX_TILE_ZOOM,
    opacity: layer.opacity,
    zIndex,
  };

  if (layer.kind === 'overlay') {
    return <UrlTile {...sharedProps} urlTemplate={`${directoryUri}/{z}/{x}/{y}.png`} />;
  }
  // Only the offline cache enlarges a parent in place of a missing tile. It ignores `urlTemplate`.
  return (
    <UrlTile
      {...sharedProps}
      urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
      tileCachePath={directoryUri}
      offlineMode
      shouldReplaceMapContent
    />
  );
}
