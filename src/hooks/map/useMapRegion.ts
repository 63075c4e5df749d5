import { useMemo, useState } from 'react';

import {
  computeRegion,
  isSameRegion,
  type MapCamera,
  type MapInsets,
  type ViewSize,
} from '@/domain/map/camera';
import type { MapRegion } from '@/types/map';

interface RegionState {
  /** The last region that the map view was told to show. */
  requestedRegion: MapRegion;
  visibleRegion: MapRegion;
}

interface MapRegionControl extends RegionState {
  handleRegionChange: (region: MapRegion) => void;
}

/** Keeps `camera` between the `insets` until the user pans, and again once `cameraKey` changes. */
export function useMapRegion(
  camera: MapCamera,
  cameraKey: unknown,
  size: ViewSize,
  insets: MapInsets,
): MapRegionControl {
  const { top, bottom } = insets;
  const [lastPan, setLastPan] = useState<(RegionState & { cameraKey: unknown }) | null>(null);
  const cameraRegion = useMemo(
    () => computeRegion(camera, size, { top, bottom }),
    [bottom, camera, size, top],
  );
  const pan = lastPan !== null && lastPan.cameraKey === cameraKey ? lastPan : null;
  const requestedRegion = pan?.requestedRegion ?? cameraRegion;

  return {
    requestedRegion,
    visibleRegion: pan?.visibleRegion ?? cameraRegion,
    handleRegionChange: (visibleRegion) =>
      setLastPan(
        isSameRegion(visibleRegion, requestedRegion)
          ? null
          : { cameraKey, requestedRegion, visibleRegion },
      ),
  };
}
