import type { WalkingRoute } from '@/types/api';

import { createPoint, TEST_POSITION } from './geo';

/** By default from `TEST_POSITION` to the default shelter, with one corner to the north-east. */
export function createWalkingRoute(overrides: Partial<WalkingRoute> = {}): WalkingRoute {
  return {
    distanceM: 424,
    durationS: 424,
    path: [TEST_POSITION, createPoint(212, 45), createPoint(300)],
    hazardSegments: [],
    ...overrides,
  };
}
