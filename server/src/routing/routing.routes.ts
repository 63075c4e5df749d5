import { createRoute } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeErrors, describeJson } from '../http/errors.js';
import { createRouter, type Router } from '../http/router.js';
import { routeQuerySchema, walkingRouteSchema } from './routing.schemas.js';
import { createRoutingService } from './routing.service.js';

const walkingRouteEndpoint = createRoute({
  method: 'get',
  path: '/route',
  operationId: 'getWalkingRoute',
  tags: ['Routing'],
  summary: 'A walking route, optionally avoiding flood or sediment zones',
  description: 'The coordinates are neither logged nor stored.',
  request: { query: routeQuerySchema },
  responses: {
    200: describeJson(walkingRouteSchema, 'The route and the hazard zones that it passes.'),
    ...describeErrors(400, 404, 429),
  },
});

export function createRoutingRoutes(context: ServerContext): Router {
  const router = createRouter();
  const { getRoute } = createRoutingService(context.config.dataDirectory);

  // The URL holds a resident's position, so no cache may keep a response, not even an error.
  router.use(walkingRouteEndpoint.path, (c, next) => {
    c.header('Cache-Control', 'no-store');
    return next();
  });
  router.openapi(walkingRouteEndpoint, async (c) =>
    c.json(await getRoute(c.req.valid('query')), 200),
  );

  return router;
}
