import { areaPathsD, getBoundsD, ramerDouglasPeuckerD, type RectD } from 'clipper2-ts';

import {
  getConsecutivePairs,
  getPlanarDistance,
  type Point,
} from '../../src/routing/planarGeometry.js';
import { createNameSequence, type DistrictSetting, type PlaceName } from './placeNames.js';
import { createRandom } from './random.js';
import {
  bufferLines,
  bufferRegion,
  clipLines,
  closeRing,
  getAngle,
  type Line,
  movePoint,
  type Region,
  rotatePoint,
  smoothLine,
  splitRegion,
  subtractRegion,
} from './shapes.js';
import type { Terrain } from './terrain.js';

const SEED = 23;
const MIN_DISTRICT_AREA_M2 = 4000;
const MAX_URBAN_DISTRICT_AREA_M2 = 300_000;
const MAX_RURAL_DISTRICT_AREA_M2 = 900_000;
const CUT_HALF_WIDTH_M = 0.3;

/** A street extends this far beyond its district, so that it crosses the road along the border. */
export const STREET_OVERSHOOT_M = 1;

export interface District extends PlaceName {
  region: Region;
  center: Point;
  /** The direction of the street grid, in radians. */
  angle: number;
  setting: DistrictSetting;
}

/** Returns the level land, without the corridors of the rivers, the railway and the shore. */
export function createPlain(terrain: Terrain): Region {
  const obstacles = [
    terrain.hills,
    bufferRegion(terrain.riverWater, 12),
    bufferLines([terrain.rivers[0]!.line], 76),
    bufferLines([terrain.railway], 18),
    bufferLines([terrain.coastline], 55),
    bufferRegion(terrain.sea, 22),
  ];
  return obstacles.reduce((region, obstacle) => subtractRegion(region, obstacle), terrain.land);
}

/** Divides the plain along the main roads, then halves each large part with a collector road. */
export function createDistricts(
  terrain: Terrain,
  plain: Region,
  mainRoads: Line[],
): { districts: District[]; collectorRoads: Line[] } {
  const random = createRandom(SEED);
  const collectorRoads: Line[] = [];

  function subdivideRegion(region: Region): Pick<District, 'region' | 'center' | 'angle'>[] {
    const areaM2 = areaPathsD(region);
    if (areaM2 < MIN_DISTRICT_AREA_M2) return [];
    const angle = findLongestSideAngle(region);
    const { left, top, right, bottom } = getRotatedBounds(region, angle);
    const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
    const isUrban = terrain.getUrbanDensity(center) > 0.25;
    if (areaM2 < (isUrban ? MAX_URBAN_DISTRICT_AREA_M2 : MAX_RURAL_DISTRICT_AREA_M2)) {
      return [
        {
          region,
          center,
          angle: angle + (random.getBoolean(0.3) ? random.getNumber(-0.5, 0.5) : 0),
        },
      ];
    }
    const cutAngle = angle + (right - left > bottom - top ? Math.PI / 2 : 0);
    const reachM = Math.hypot(right - left, bottom - top);
    const cut = smoothLine([
      movePoint(center, cutAngle + random.getNumber(-0.15, 0.15), -reachM),
      center,
      movePoint(center, cutAngle + random.getNumber(-0.15, 0.15), reachM),
    ]);
    collectorRoads.push(...clipLines([cut], bufferRegion(region, STREET_OVERSHOOT_M)));
    return cutRegion(region, [cut]).flatMap(subdivideRegion);
  }

  const getNextName = createNameSequence();
  const districts = cutRegion(plain, mainRoads)
    .flatMap(subdivideRegion)
    .sort(
      (first, second) =>
        Math.hypot(first.center.x, first.center.y) - Math.hypot(second.center.x, second.center.y),
    )
    .map((part) => {
      const setting = getSetting(terrain, part.center);
      return { ...part, setting, ...getNextName(setting) };
    });
  return { districts, collectorRoads };
}

/** Returns the bounds in a frame whose x axis points along `angle`. `top` is the minimum y. */
export function getRotatedBounds(region: Region, angle: number): RectD {
  return getBoundsD(region[0]!.map((point) => rotatePoint(point, -angle)));
}

function cutRegion(region: Region, lines: Line[]): Region[] {
  return splitRegion(subtractRegion(region, bufferLines(lines, CUT_HALF_WIDTH_M)));
}

function findLongestSideAngle(region: Region): number {
  const sides = getConsecutivePairs(closeRing(ramerDouglasPeuckerD(region[0]!, 30)));
  sides.sort((first, second) => getPlanarDistance(...second) - getPlanarDistance(...first));
  return getAngle(...sides[0]!);
}

function getSetting(terrain: Terrain, center: Point): DistrictSetting {
  if (terrain.getCoastDistance(center) < 550) return 'coast';
  const density = terrain.getUrbanDensity(center);
  if (density > 0.72) return 'downtown';
  return density > 0.33 ? 'suburb' : 'country';
}
