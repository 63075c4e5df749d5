import { createRoute, z } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeErrors, describeJson } from '../http/errors.js';
import { createRouter, PUBLISHER_ERRORS, PUBLISHER_SECURITY, type Router } from '../http/router.js';
import { createSerializedJsonResponse } from '../http/serializedJson.js';
import {
  facilityIdSchema,
  facilityStatusInputSchema,
  facilityStatusListSchema,
  type FacilityStatus,
} from './facilityStatus.schemas.js';
import { publishFacilityStatuses } from './facilityStatus.service.js';
import { createFacilityStatusCache } from './facilityStatusCache.js';

const listStatusesRoute = createRoute({
  method: 'get',
  path: '/facilities/status',
  operationId: 'listFacilityStatuses',
  tags: ['Facilities'],
  summary: 'The open status of every facility that has one',
  responses: {
    200: describeJson(facilityStatusListSchema, 'A facility that is absent is `unknown`.'),
    ...describeErrors(503),
  },
});

const publishStatusRoute = createRoute({
  method: 'put',
  path: '/publisher/facilities/{id}/status',
  operationId: 'publishFacilityStatus',
  tags: ['Publisher'],
  summary: 'Set the open status of a facility',
  description: 'Applies to both records of a site that is `shelter` and `emergency_shelter`.',
  security: PUBLISHER_SECURITY,
  request: {
    params: z.object({ id: facilityIdSchema }),
    body: { ...describeJson(facilityStatusInputSchema, 'The new status.'), required: true },
  },
  responses: {
    200: describeJson(facilityStatusListSchema, 'The statuses that were set.'),
    ...describeErrors(404),
    ...PUBLISHER_ERRORS,
  },
});

export function createFacilityStatusRoutes(context: ServerContext): Router {
  const router = createRouter();
  const cache = createFacilityStatusCache(context.database);

  // Every phone polls this route, and a synchronous answer takes the Node adapter's fast path.
  router.openapi(listStatusesRoute, () => {
    const createResponse = createSerializedJsonResponse<{ statuses: FacilityStatus[] }>;
    const body = cache.getResponseBody();
    return body instanceof Promise ? body.then(createResponse) : createResponse(body);
  });

  router.openapi(publishStatusRoute, async (c) => {
    const change = { facilityId: c.req.valid('param').id, ...c.req.valid('json') };
    const published = await publishFacilityStatuses(context, [change], {
      publisher: c.get('publisher'),
    });
    cache.invalidate();
    return c.json({ statuses: published.map(({ status }) => status) }, 200);
  });

  return router;
}
