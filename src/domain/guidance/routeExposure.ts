import { bboxClip } from '@turf/bbox-clip';

import { listCoveringLayers } from '@/domain/hazards/hazardReader';
import { computeBounds } from '@/domain/map/camera';
import type { BoundingBox, Coordinate, DataPackManifest, HazardSegment } from '@/types/api';

/** The layers that the router reports, most dangerous first. */
export const ROUTE_LAYER_IDS = ['sediment_special', 'sediment_warning', 'inundation'] as const;

/** Keeps the path off the edges that clipping adds, where a point would count as covered. */
const CLIP_MARGIN_DEG = 0.0001;

type MultiPolygon = DataPackManifest['boundary'];

interface LayerExposure {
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
  })).filter(({ distanceM }) => Math.round(distanceM) > 0);
}

function clipArea(area: MultiPolygon, { west, south, east, north }: BoundingBox): MultiPolygon {
  const { geometry } = bboxClip(area, [
    west - CLIP_MARGIN_DEG,
    south - CLIP_MARGIN_DEG,
    east + CLIP_MARGIN_DEG,
    north + CLIP_MARGIN_DEG,
  ]);
  return geometry as MultiPolygon;
}

/** The router reports only known zones, so a path without segments may simply lack data. */
export function hasCoverageGap(
  { boundary, layers }: DataPackManifest,
  path: Coordinate[],
): boolean {
  // A city's boundary can have 10,000 vertices, too many to scan for each point of the path.
  const bounds = computeBounds(path);
  const clippedManifest = {
    boundary: clipArea(boundary, bounds),
    layers: layers.map((layer) =>
      layer.coverage === 'boundary'
        ? layer
        : { ...layer, coverage: clipArea(layer.coverage, bounds) },
    ),
  };

  return path.some((point) => {
    const coveringIds = listCoveringLayers(clippedManifest, point).map(({ id }) => id);
    return ROUTE_LAYER_IDS.some((layerId) => !coveringIds.includes(layerId));
  });
}
