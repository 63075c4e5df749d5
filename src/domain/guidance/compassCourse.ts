import { computeBearingDeg, computeDistanceM } from '@/domain/geo/geodesy';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import type { Coordinate } from '@/types/api';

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
  position: Coordinate;
  positionStatus: PositionStatus;
  target: Coordinate;
  routePath?: Coordinate[];
}

export function computeCompassCourse({
  position,
  positionStatus,
  target,
  routePath,
}: CourseInput): CompassCourse {
  const hasArrived = hasArrivedAt(target, position, positionStatus);
  if (hasArrived || !routePath) {
    return {
      mode: hasArrived ? 'arrived' : 'straight',
      bearingDeg: computeBearingDeg(position, target),
      distanceM: computeDistanceM(position, target),
      nextTurn: null,
    };
  }

  const { isOffRoute, waypoint, remainingM, nextTurn } = computeRouteProgress(routePath, position);
  return {
    mode: isOffRoute ? 'offRoute' : 'onRoute',
    bearingDeg: computeBearingDeg(position, waypoint),
    distanceM: remainingM,
    nextTurn,
  };
}
