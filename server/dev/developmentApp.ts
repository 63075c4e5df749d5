import { createRoute, z } from '@hono/zod-openapi';
import { cors } from 'hono/cors';

import { createApp } from '../src/app.js';
import type { ServerContext } from '../src/context.js';
import { coordinateSchema, type Coordinate } from '../src/geo/geo.schemas.js';
import { ApiError, describeJson } from '../src/http/errors.js';
import { createRouter, type Router } from '../src/http/router.js';
import { createErrorHandler, handleNotFound } from '../src/middleware/errorHandler.js';
import { noticeSchema } from '../src/notices/notices.schemas.js';
import { playScenarioStep, SCENARIO_STEPS } from './scenario.js';
import { buildEvacuationInstruction } from './scenarioNotices.js';

const scenarioRoute = createRoute({
  method: 'post',
  path: '/dev/scenario/{step}',
  request: {
    params: z.object({ step: z.enum(SCENARIO_STEPS) }),
    body: describeJson(
      coordinateSchema.partial(),
      'The centre of the areas; the city hall by default.',
    ),
  },
  responses: {
    200: describeJson(z.object({ notices: z.array(noticeSchema) }), 'The published notices.'),
  },
});

/** The instruction has the scenario's widest area, and building it throws where there is no mesh. */
function assertAreaHasMeshes(center: Coordinate): void {
  try {
    buildEvacuationInstruction(center);
  } catch {
    throw new ApiError(
      422,
      'invalid_body',
      `lat ${center.lat}, lon ${center.lon} is outside Japan`,
    );
  }
}

/** The production app, plus CORS for the browser preview and the scenario route. */
export function createDevelopmentApp(context: ServerContext, cityHall: Coordinate): Router {
  const app = createRouter();
  app.onError(createErrorHandler(context.logger));
  app.notFound(handleNotFound);
  app.use(cors({ exposeHeaders: ['*'] }));
  app.route('/', createApp(context));

  app.openapi(scenarioRoute, async (c) => {
    const center = { ...cityHall, ...c.req.valid('json') };
    assertAreaHasMeshes(center);
    return c.json(
      { notices: await playScenarioStep(context, c.req.valid('param').step, center) },
      200,
    );
  });

  return app;
}
