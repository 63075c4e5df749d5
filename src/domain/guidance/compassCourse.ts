import { computeBearingDeg, computeDistanceM } from '@/domain/geo/geodesy';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import type { Coordinate } from '@/types/api';
import type { PositionFix } from '@/types/device';

import { hasArrivedAt } from './arrival';
import { computeRouteProgress, type RouteTurn } from './routeProgress';

/** Where the arrow points, and how far there is to walk. */
export interface CompassCourse {
  mode: 'straight' | 'onRoute' | 'offRoute' | 'arrived';
  bearingDeg: number;
  distanceM: number;
  nextTurn: RouteTurn | null;
}

interface CourseInput {
  fix: PositionFix;
  positionStatus: PositionStatus;
  target: Coordinate;
  routePath?: Coordinate[];
}

export function computeCompassCourse({
  fix,
  positionStatus,
  target,
  routePath,
}: CourseInput): CompassCourse {
  const hasArrived = hasArrivedAt(target, fix, positionStatus);
  if (hasArrived || !routePath) {
    return {
      mode: hasArrived ? 'arrived' : 'straight',
      bearingDeg: computeBearingDeg(fix, target),
      distanceM: computeDistanceM(fix, target),
      nextTurn: null,
    };
  }

  const { isOffRoute, waypoint, remainingM, nextTurn } = computeRouteProgress(routePath, fix);
  return {
    mode: isOffRoute ? 'offRoute' : 'onRoute',
    bearingDeg: computeBearingDeg(fix, waypoint),
    distanceM: remainingM,
    nextTurn,
  };
}
