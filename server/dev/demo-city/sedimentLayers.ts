import { areaPathsD, ellipseD } from 'clipper2-ts';
import type { Feature } from 'geojson';

import { getPlanarDistance, type Point } from '../../src/routing/planarGeometry.js';
import { type Field, getFalloff, traceRegions } from './fields.js';
import { createPolygonFeatures } from './geoJsonDocument.js';
import { createRandom } from './random.js';
import { intersectRegions, movePoint, type Region, splitRegion } from './shapes.js';
import { FOOTHILL_ELEVATION_M, getSlope, type Terrain } from './terrain.js';

const SEED = 71;
const CELL_SIZE_M = 18;
const MIN_ZONE_AREA_M2 = 900;
const VALLEY_SPACING_M = 620;
const LANDSLIDE_INTERVAL = 6;

export function createSedimentFeatures(terrain: Terrain): {
  warning: Feature[];
  special: Feature[];
} {
  const random = createRandom(SEED);
  const createZones = (region: Region, kind: string): Feature[] =>
    splitRegion(intersectRegions(region, terrain.city))
      .filter((polygon) => areaPathsD(polygon) > MIN_ZONE_AREA_M2)
      .flatMap((polygon) => createPolygonFeatures(polygon, { kind }));

  // Zones are designated where a steep slope stands above houses, so they follow the foothills.
  const getPatchNoise = random.createNoise(260);
  const getSlopeRisk: Field = (point) =>
    Math.min(0.25, getSlope(terrain, point).gradient) *
    getFalloff(terrain.getElevation(point) - FOOTHILL_ELEVATION_M - 4, 20) *
    (1 + 0.9 * getPatchNoise(point));
  const [slopeWarning, slopeSpecial] = traceRegions(
    getSlopeRisk,
    [0.13, 0.2],
    terrain.city,
    CELL_SIZE_M,
  );

  const outlets: Point[] = [];
  for (const point of terrain.hills.flat()) {
    if (outlets.every((other) => getPlanarDistance(point, other) > VALLEY_SPACING_M))
      outlets.push(point);
  }
  const valleys = outlets.map((outlet) => {
    const { uphillAngle } = getSlope(terrain, outlet);
    return {
      apex: movePoint(outlet, uphillAngle, 110),
      angle: uphillAngle + Math.PI,
      lengthM: random.getNumber(230, 360),
    };
  });
  const fans = valleys.filter((_, index) => index % LANDSLIDE_INTERVAL !== 0);
  const landslides = valleys
    .filter((_, index) => index % LANDSLIDE_INTERVAL === 0)
    .map(({ apex }) => ellipseD(apex, random.getNumber(100, 170), random.getNumber(100, 170), 9));

  return {
    warning: [
      ...createZones(slopeWarning!, '急傾斜地の崩壊'),
      ...createZones(
        fans.map((fan) => createFan(fan.apex, fan.angle, fan.lengthM, 0.4)),
        '土石流',
      ),
      ...createZones(landslides, '地すべり'),
    ],
    special: [
      ...createZones(slopeSpecial!, '急傾斜地の崩壊'),
      ...createZones(
        fans.map((fan) => createFan(fan.apex, fan.angle, fan.lengthM * 0.45, 0.22)),
        '土石流',
      ),
    ],
  };
}

function createFan(apex: Point, angle: number, lengthM: number, halfAngle: number): Point[] {
  const arc = [-1, -0.6, -0.2, 0.2, 0.6, 1].map((fraction) =>
    movePoint(apex, angle + fraction * halfAngle, lengthM * (1 - 0.15 * fraction ** 2)),
  );
  return [apex, ...arc];
}
