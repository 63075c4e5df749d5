import { getPlanarDistance, type Point } from '../../src/routing/planarGeometry.js';
import { createRandom, type Random } from './random.js';
import {
  clipLines,
  type Line,
  movePoint,
  type Region,
  smoothLine,
  bufferRegion,
  subtractRegion,
} from './shapes.js';
import { STREET_OVERSHOOT_M } from './districts.js';
import { FOOTHILL_ELEVATION_M, getSlope, type Terrain } from './terrain.js';

const SEED = 37;
const ROAD_SPACING_M = 950;
const ROAD_GRADIENT = 0.1;
const STEP_M = 18;
const MAX_STEP_COUNT = 130;
const MAX_TURN_ANGLE = 0.6;

/** Returns roads that wind uphill from the edge of the plain. */
export function createHillRoads(terrain: Terrain, plain: Region): Line[] {
  const random = createRandom(SEED);
  const startPoints: Point[] = [];
  for (const point of plain.flat()) {
    const isAtFoothill = Math.abs(terrain.getElevation(point) - FOOTHILL_ELEVATION_M) < 0.5;
    if (
      isAtFoothill &&
      startPoints.every((other) => getPlanarDistance(point, other) > ROAD_SPACING_M)
    ) {
      startPoints.push(point);
    }
  }
  const roads = startPoints.map((start) => smoothLine(traceAscent(terrain, start, random), 1));
  return clipLines(
    roads,
    subtractRegion(bufferRegion(terrain.hills, STREET_OVERSHOOT_M), terrain.riverWater),
  );
}

/** Climbs at a constant gradient, with a hairpin bend now and then, until it nears a summit. */
function traceAscent(terrain: Terrain, start: Point, random: Random): Line {
  let heading = getSlope(terrain, start).uphillAngle;
  const line = [movePoint(start, heading, -STEP_M), movePoint(start, heading, STEP_M)];
  let side = 1;
  let nextBendStep = random.getNumber(6, 16);
  let maxElevationM = 0;
  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    const point = line.at(-1)!;
    const { gradient, uphillAngle } = getSlope(terrain, point);
    maxElevationM = Math.max(maxElevationM, terrain.getElevation(point));
    if (gradient < 0.04 || terrain.getElevation(point) < maxElevationM - 0.1) break;
    if (step > nextBendStep) {
      side = -side;
      nextBendStep += random.getNumber(9, 24);
    }
    const turn = uphillAngle + side * Math.acos(Math.min(0.9, ROAD_GRADIENT / gradient)) - heading;
    const shortestTurn = Math.atan2(Math.sin(turn), Math.cos(turn));
    heading += Math.min(MAX_TURN_ANGLE, Math.max(-MAX_TURN_ANGLE, shortestTurn));
    line.push(movePoint(point, heading, STEP_M));
  }
  return line;
}
