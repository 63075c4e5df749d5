import { createCurrentPackReader } from '../datapack/packStore.js';
import { ApiError } from '../http/errors.js';
import type { RouteQuery, WalkingRoute } from './routing.schemas.js';
import { readWalkingGraph } from './walkingGraph.js';
import {
  createWalkingRouter,
  MAX_CONNECTOR_LENGTH_M,
  type WalkingRouter,
} from './walkingRouter.js';

export interface RoutingService {
  getRoute: (query: RouteQuery) => Promise<WalkingRoute>;
}

/** Uses the current pack's graph. It reads only files, so it works during a database outage. */
export function createRoutingService(dataDirectory: string): RoutingService {
  const getCurrentPack = createCurrentPackReader(dataDirectory);
  let cache: { directory: string; router: Promise<WalkingRouter> } | undefined;

  async function loadRouter(directory: string): Promise<WalkingRouter> {
    try {
      return createWalkingRouter(await readWalkingGraph(directory));
    } catch (error) {
      // The next request retries, as a shared volume can fail briefly.
      cache = undefined;
      throw error;
    }
  }

  async function getRoute(query: RouteQuery): Promise<WalkingRoute> {
    const pack = await getCurrentPack();
    if (!pack) throw new ApiError(404, 'route_not_found', 'No data pack has been built yet');
    if (cache?.directory !== pack.directory) {
      cache = { directory: pack.directory, router: loadRouter(pack.directory) };
    }
    const route = (await cache.router).findRoute(query);
    if (!route) {
      throw new ApiError(
        404,
        'route_not_found',
        `"from" or "to" is more than ${MAX_CONNECTOR_LENGTH_M} m from the walking network`,
      );
    }
    return route;
  }

  return { getRoute };
}
