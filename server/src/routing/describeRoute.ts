import type { Coordinate } from '../geo/geo.schemas.js';
import { type RouteStep, sumStepCosts } from './edgeTraversal.js';
import { ROUTED_LAYERS } from './hazardWeights.js';
import type { LocalProjection } from './planarGeometry.js';
import type { HazardSegment, WalkingRoute } from './routing.schemas.js';

/** An evacuation pace: slower than usual walking, for children, older people, rain and darkness. */
const WALKING_SPEED_M_PER_S = 1;

/** `steps` lead from `from` to `to`, so step n joins `path[n]` and `path[n + 1]`. */
export function describeRoute(
  from: Coordinate,
  to: Coordinate,
  steps: RouteStep[],
  projection: LocalProjection,
): WalkingRoute {
  const distanceM = sumStepCosts(steps, 'shortest');
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / WALKING_SPEED_M_PER_S),
    path: [from, ...steps.slice(0, -1).map((step) => projection.unprojectPoint(step.end)), to],
    hazardSegments: findHazardSegments(steps),
  };
}

function findHazardSegments(steps: RouteStep[]): HazardSegment[] {
  const segments: HazardSegment[] = [];
  for (const { layerId, mask } of ROUTED_LAYERS) {
    let segment: HazardSegment | undefined;
    steps.forEach(({ flags, distanceM }, index) => {
      if ((flags & mask) === 0) return;
      if (segment?.endIndex !== index) {
        segment = { layerId, startIndex: index, endIndex: index, distanceM: 0 };
        segments.push(segment);
      }
      segment.endIndex += 1;
      segment.distanceM += distanceM;
    });
  }
  for (const segment of segments) segment.distanceM = Math.round(segment.distanceM * 10) / 10;
  return segments.sort((first, second) => first.startIndex - second.startIndex);
}
