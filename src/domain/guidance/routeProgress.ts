import CheapRuler from 'cheap-ruler';

import { computeAngleDifference } from '@/domain/geo/angles';
import type { Coordinate, HazardSegment, WalkingRoute } from '@/types/api';
import type { PositionFix } from '@/types/device';

export const OFF_ROUTE_DISTANCE_M = 50;

/** Longer than a typical position error, so that the bearing to the waypoint is steady. */
const LOOKAHEAD_M = 20;
const TURN_NOTICE_DISTANCE_M = 50;
/** Within this distance of a turn, the user is taken to be at it. */
const TURN_RADIUS_M = 8;
/** A turn is measured over this length on each side of a vertex, which ignores small kinks. */
const TURN_BASELINE_M = 10;
const MIN_TURN_DEG = 50;

type LonLat = [number, number];

export interface RouteTurn {
  side: 'left' | 'right';
  distanceM: number;
}

export interface RouteProgress {
  /** To the nearest point of the path, then along the path to its end. */
  remainingM: number;
  /** True beyond 50 m from the path, unless the position error can explain the distance. */
  isOffRoute: boolean;
  /** The point of the path to walk toward. */
  waypoint: Coordinate;
  nextTurn: RouteTurn | null;
}

interface PathProjection {
  ruler: CheapRuler;
  /** The index in the path of the first vertex of the nearest edge. */
  edgeIndex: number;
  offsetM: number;
  /** The nearest point of the path, then the vertices after `edgeIndex`. */
  remainingLine: LonLat[];
}

function projectOntoPath(path: Coordinate[], position: Coordinate): PathProjection {
  const ruler = new CheapRuler(position.lat, 'meters');
  const line = path.map(({ lat, lon }): LonLat => [lon, lat]);
  const { point, index, dist } = ruler.pointOnLine(line, [position.lon, position.lat]);
  return {
    ruler,
    edgeIndex: index,
    offsetM: dist,
    remainingLine: [point, ...line.slice(index + 1)],
  };
}

function findNextTurn(ruler: CheapRuler, line: LonLat[]): RouteTurn | null {
  for (let index = 1; index < line.length - 1; index += 1) {
    const distanceM = ruler.lineDistance(line.slice(0, index + 1));
    if (distanceM > TURN_NOTICE_DISTANCE_M) break;
    if (distanceM <= TURN_RADIUS_M) continue;

    const vertex = line[index] as LonLat;
    const entry = ruler.along(line, distanceM - TURN_BASELINE_M);
    const exit = ruler.along(line, distanceM + TURN_BASELINE_M);
    // A vertex that coincides with the end of the line has no exit bearing.
    if (ruler.distance(vertex, exit) < 1) continue;

    const turnDeg = computeAngleDifference(
      ruler.bearing(entry, vertex),
      ruler.bearing(vertex, exit),
    );
    if (Math.abs(turnDeg) >= MIN_TURN_DEG)
      return { side: turnDeg > 0 ? 'right' : 'left', distanceM };
  }
  return null;
}

/** `path` must not be empty. */
export function computeRouteProgress(path: Coordinate[], fix: PositionFix): RouteProgress {
  const { ruler, offsetM, remainingLine } = projectOntoPath(path, fix);
  const nextTurn = findNextTurn(ruler, remainingLine);
  // A waypoint past the turn would lead through whatever stands on the corner.
  const waypointDistanceM = Math.min(LOOKAHEAD_M, nextTurn?.distanceM ?? Infinity);
  const [lon, lat] = ruler.along(remainingLine, waypointDistanceM);
  const isOffRoute = offsetM > Math.max(OFF_ROUTE_DISTANCE_M, fix.accuracyM ?? 0);

  return {
    remainingM: offsetM + ruler.lineDistance(remainingLine),
    isOffRoute,
    waypoint: { lat, lon },
    nextTurn: isOffRoute ? null : nextTurn,
  };
}

/** The segments that end after `position`. `distanceM` excludes what has been walked. */
export function listSegmentsAhead(
  { path, hazardSegments }: WalkingRoute,
  position: Coordinate,
): HazardSegment[] {
  const { ruler, edgeIndex, remainingLine } = projectOntoPath(path, position);
  return hazardSegments
    .filter(({ endIndex }) => endIndex > edgeIndex)
    .map((segment) => {
      if (segment.startIndex > edgeIndex) return segment;
      const vertexCount = segment.endIndex - edgeIndex + 1;
      return { ...segment, distanceM: ruler.lineDistance(remainingLine.slice(0, vertexCount)) };
    });
}

/** At the pace that the router assumed. */
export function computeRemainingDurationS(
  { distanceM, durationS }: WalkingRoute,
  remainingM: number,
): number {
  return distanceM === 0 ? 0 : (durationS * remainingM) / distanceM;
}
