import type { WalkingRoute } from '@/types/api';

import { createErrorResponse, createJsonResponse, type RouteHandler } from './responses';

export interface FixedRoutes {
  /** Null when there is no route. */
  shortest: WalkingRoute | null;
  flood?: WalkingRoute;
  sediment?: WalkingRoute;
}

/** Returns the fixed path for `avoidHazardType`, or the shortest one, whatever the two ends are. */
export function createFakeRouter(getRoutes: () => FixedRoutes): RouteHandler {
  return ({ query }) => {
    const routes = getRoutes();
    const route = routes[query.avoidHazardType as keyof FixedRoutes] ?? routes.shortest;
    return route ? createJsonResponse(route) : createErrorResponse(404);
  };
}
