import type { HazardLayer } from '../hazards/hazardLayer.js';
import { createSpanFinder } from './hazardSpans.js';
import { type HazardFlags, NO_DATA_FLAG, ROUTED_LAYERS } from './hazardWeights.js';
import { createHazardZones } from './hazardZones.js';
import type { LocalProjection, Point } from './planarGeometry.js';

/** Returns the `NO_DATA_FLAG` of each hazard whose coverage the segment leaves. */
export type NoDataFinder = (start: Point, end: Point) => HazardFlags;

export function createNoDataFinder(
  layers: HazardLayer[],
  projection: LocalProjection,
): NoDataFinder {
  const publishedLayers = ROUTED_LAYERS.flatMap((routedLayer) => {
    const layer = layers.find(({ id }) => id === routedLayer.layerId);
    return layer ? { ...routedLayer, coverage: layer.coverage } : [];
  });
  const coverageZones = publishedLayers.flatMap(({ mask, coverage }) =>
    coverage.coordinates.map((rings) => ({ flag: mask, rings })),
  );
  const findCoveredSpans = createSpanFinder(createHazardZones(coverageZones, projection));

  return (start, end) => {
    const spans = findCoveredSpans(start, end);
    return publishedLayers
      .filter(({ mask }) => spans.some(({ flags }) => (flags & mask) === 0))
      .reduce((flags, { hazardType }) => flags | NO_DATA_FLAG[hazardType], 0);
  };
}
