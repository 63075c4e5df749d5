import { listCoveringLayers } from '@/domain/hazards/hazardReader';
import type { Coordinate, DataPackManifest, HazardSegment } from '@/types/api';

/** The layers that the router reports, most dangerous first. */
export const ROUTE_LAYER_IDS = ['sediment_special', 'sediment_warning', 'inundation'] as const;

export interface LayerExposure {
  layerId: (typeof ROUTE_LAYER_IDS)[number];
  distanceM: number;
}

/** The total length inside each layer's zones. Layers that are not crossed are left out. */
export function sumExposureByLayer(segments: HazardSegment[]): LayerExposure[] {
  return ROUTE_LAYER_IDS.map((layerId) => ({
    layerId,
    distanceM: segments
      .filter((segment) => segment.layerId === layerId)
      .reduce((totalM, segment) => totalM + segment.distanceM, 0),
  })).filter(({ distanceM }) => distanceM > 0);
}

/** The router reports only known zones, so a path without segments may simply lack data. */
export function hasCoverageGap(manifest: DataPackManifest, path: Coordinate[]): boolean {
  return path.some((point) => {
    const coveringIds = listCoveringLayers(manifest, point).map(({ id }) => id);
    return ROUTE_LAYER_IDS.some((layerId) => !coveringIds.includes(layerId));
  });
}
