import type { Feature } from 'geojson';

import { getPlanarDistance } from '../../src/routing/planarGeometry.js';
import { cacheField, createDistanceField, type Field, getFalloff, traceRegions } from './fields.js';
import { createPolygonFeatures } from './geoJsonDocument.js';
import { FORMER_RIVER_CHANNEL, LOWLAND } from './layout.js';
import { createRandom } from './random.js';
import { intersectRegions, smoothLine, subtractRegion } from './shapes.js';
import type { Terrain } from './terrain.js';

const SEED = 67;
const CELL_SIZE_M = 14;

/** A feature's `rank` is the 1-based index of its class, as in published flood maps. */
export const FLOOD_CLASSES = [
  { value: '0-0.5', minDepthM: 0 },
  { value: '0.5-3', minDepthM: 0.5 },
  { value: '3-5', minDepthM: 3 },
  { value: '5-10', minDepthM: 5 },
];

/** Returns the flood depth in metres, which is negative on ground that stays dry. */
export function createFloodDepthField(terrain: Terrain): Field {
  const random = createRandom(SEED);
  const getBroadNoise = random.createNoise(620);
  const getFineNoise = random.createNoise(130);
  const channel = smoothLine(FORMER_RIVER_CHANNEL.map(terrain.scalePoint), 2);
  const { linearScale } = terrain;
  const getChannelDistance = cacheField(
    createDistanceField([channel]),
    terrain.city,
    40 * linearScale,
  );
  const lowlandCenter = terrain.scalePoint(LOWLAND);
  return (point) => {
    const spread = linearScale * (1 + 0.25 * getBroadNoise(point));
    const waterLevelM =
      Math.max(
        4.1 * getFalloff(terrain.getMainRiverDistance(point), 290 * spread),
        2.2 * getFalloff(terrain.getStreamDistance(point), 220 * spread),
        2.6 * getFalloff(getChannelDistance(point), 72 * spread),
      ) +
      4.6 * getFalloff(getPlanarDistance(point, lowlandCenter), 620 * spread);
    return (
      waterLevelM * (1 + 0.16 * getFineNoise(point)) - 0.45 - terrain.getElevation(point) * 0.15
    );
  };
}

export function createFloodFeatures(terrain: Terrain, getFloodDepth: Field): Feature[] {
  const thresholds = FLOOD_CLASSES.map((floodClass) => floodClass.minDepthM);
  const regions = traceRegions(getFloodDepth, thresholds, terrain.city, CELL_SIZE_M);
  const dryLand = subtractRegion(terrain.city, terrain.riverWater);
  return regions.flatMap((region, index) => {
    const band = subtractRegion(region, regions[index + 1] ?? []);
    return createPolygonFeatures(intersectRegions(band, dryLand), { rank: index + 1 });
  });
}
