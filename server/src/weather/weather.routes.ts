import { createRoute } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeErrors, describeJson } from '../http/errors.js';
import { createRouter, PUBLISHER_ERRORS, PUBLISHER_SECURITY, type Router } from '../http/router.js';
import { createSerializedJsonResponse } from '../http/serializedJson.js';
import { createForecastCache } from './forecastCache.js';
import {
  forecastQuerySchema,
  forecastSchema,
  forecastUploadResultSchema,
  forecastUploadSchema,
  type Forecast,
} from './weather.schemas.js';
import { publishForecasts } from './weather.service.js';

const getForecastRoute = createRoute({
  method: 'get',
  path: '/weather',
  operationId: 'getForecast',
  tags: ['Weather'],
  summary: 'The hourly forecast of the nearest point, from the current hour on',
  request: { query: forecastQuerySchema },
  responses: {
    200: describeJson(forecastSchema, 'Valid until `expires`.'),
    ...describeErrors(400, 404, 503),
  },
});

const publishForecastsRoute = createRoute({
  method: 'put',
  path: '/publisher/forecasts',
  operationId: 'publishForecasts',
  tags: ['Publisher'],
  summary: 'Replace all forecasts',
  security: PUBLISHER_SECURITY,
  request: {
    body: { ...describeJson(forecastUploadSchema, 'Hourly forecasts per point.'), required: true },
  },
  responses: {
    200: describeJson(forecastUploadResultSchema, 'The forecasts are stored.'),
    ...PUBLISHER_ERRORS,
  },
});

export function createWeatherRoutes(context: ServerContext): Router {
  const router = createRouter();
  const cache = createForecastCache(context);

  router.openapi(getForecastRoute, async (c) =>
    createSerializedJsonResponse<Forecast>(await cache.getResponseBody(c.req.valid('query'))),
  );

  router.openapi(publishForecastsRoute, async (c) => {
    const options = { publisher: c.get('publisher') };
    const result = await publishForecasts(context, c.req.valid('json'), options);
    cache.invalidate();
    return c.json(result, 200);
  });

  return router;
}
