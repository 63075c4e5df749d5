import { getPlanarDistance, type Point } from '../../src/routing/planarGeometry.js';
import { cacheField, createDistanceField, type Field, getFalloff, traceRegions } from './fields.js';
import {
  BOUNDARY,
  BREAKWATERS,
  COASTLINE,
  type ControlPoint,
  EXTRACT_CORNERS,
  HILLS,
  PORT_BASIN,
  RAILWAY,
  RIVERS,
  TOWN_CENTERS,
} from './layout.js';
import { createRandom } from './random.js';
import {
  bufferLines,
  bufferRegion,
  intersectRegions,
  type Line,
  type Region,
  smoothLine,
  subtractRegion,
} from './shapes.js';

export const FOOTHILL_ELEVATION_M = 25;
const SEED = 11;
const DISTANCE_CELL_SIZE_M = 70;
const ELEVATION_CELL_SIZE_M = 30;

export interface Terrain {
  /** The square root of `areaScale`. */
  linearScale: number;
  /** Converts a control point of the layout to this city's scale. */
  scalePoint: (controlPoint: ControlPoint) => Point;
  extract: Region;
  land: Region;
  sea: Region;
  city: Region;
  hills: Region;
  riverWater: Region;
  rivers: { name: string; line: Line }[];
  coastline: Line;
  railway: Line;
  getElevation: Field;
  getCoastDistance: Field;
  getMainRiverDistance: Field;
  getStreamDistance: Field;
  /** From about 0 in open country to 1 in a town centre. */
  getUrbanDensity: Field;
}

export function createTerrain(areaScale: number): Terrain {
  const random = createRandom(SEED);
  const linearScale = Math.sqrt(areaScale);
  const scalePoint = ([x, y]: ControlPoint): Point => ({ x: x * linearScale, y: y * linearScale });

  const extract = [EXTRACT_CORNERS.map(scalePoint)];
  const coastline = smoothLine(COASTLINE.map(scalePoint));
  const openSea = [[...coastline, scalePoint([6600, -5000]), scalePoint([-6600, -5000])]];
  const land = subtractRegion(subtractRegion(extract, openSea), [PORT_BASIN.map(scalePoint)]);
  const breakwaters = bufferLines(
    BREAKWATERS.map((points) => points.map(scalePoint)),
    7,
  );
  const rivers = RIVERS.map((river) => ({
    ...river,
    line: smoothLine(river.points.map(scalePoint)),
  }));

  const cacheDistance = (lines: Line[]): Field =>
    cacheField(createDistanceField(lines), extract, DISTANCE_CELL_SIZE_M * linearScale);
  const riverLines = rivers.map((river) => river.line);
  const getCoastDistance = cacheDistance([coastline]);
  const getMainRiverDistance = cacheDistance(riverLines.slice(0, 1));
  const getStreamDistance = cacheDistance(riverLines.slice(1));
  const getFalloffFrom = (point: Point, center: ControlPoint, radiusM: number): number =>
    getFalloff(getPlanarDistance(point, scalePoint(center)), radiusM * linearScale);

  const getRidgeNoise = random.createNoise(950);
  const getGullyNoise = random.createNoise(380);
  const computeElevation: Field = (point) => {
    const height = HILLS.reduce(
      (sum, hill) => sum + hill.heightM * getFalloffFrom(point, hill.center, hill.radiusM),
      0,
    );
    const relief = 0.85 + 0.35 * getRidgeNoise(point) + 0.14 * getGullyNoise(point);
    const valleys =
      (1 - getFalloff(getMainRiverDistance(point), 620 * linearScale)) ** 2 *
      (1 - 0.9 * getFalloff(getStreamDistance(point), 300 * linearScale));
    return height * relief * valleys * (1 - getFalloff(getCoastDistance(point), 160));
  };
  const getElevation = cacheField(computeElevation, extract, ELEVATION_CELL_SIZE_M);
  const [hills] = traceRegions(
    getElevation,
    [FOOTHILL_ELEVATION_M],
    bufferRegion(extract, 90),
    ELEVATION_CELL_SIZE_M,
  );

  const getDensityNoise = random.createNoise(600);
  const getUrbanDensity: Field = (point) =>
    Math.max(...TOWN_CENTERS.map((town) => getFalloffFrom(point, town.center, town.radiusM))) +
    0.12 * getDensityNoise(point);

  return {
    linearScale,
    scalePoint,
    extract,
    land,
    sea: subtractRegion(subtractRegion(extract, land), breakwaters),
    city: intersectRegions([smoothLine(BOUNDARY.map(scalePoint))], land),
    hills: intersectRegions(hills!, land),
    riverWater: intersectRegions(
      rivers.flatMap((river) => bufferLines([river.line], river.widthM / 2)),
      land,
    ),
    rivers,
    coastline,
    railway: smoothLine(RAILWAY.map(scalePoint)),
    getElevation,
    getCoastDistance,
    getMainRiverDistance,
    getStreamDistance,
    getUrbanDensity,
  };
}

/** Returns the steepest gradient (rise over run) at `point`, and the angle that leads uphill. */
export function getSlope(
  { getElevation }: Terrain,
  { x, y }: Point,
): { gradient: number; uphillAngle: number } {
  const stepM = 20;
  const riseX = getElevation({ x: x + stepM, y }) - getElevation({ x: x - stepM, y });
  const riseY = getElevation({ x, y: y + stepM }) - getElevation({ x, y: y - stepM });
  return {
    gradient: Math.hypot(riseX, riseY) / (2 * stepM),
    uphillAngle: Math.atan2(riseY, riseX),
  };
}
