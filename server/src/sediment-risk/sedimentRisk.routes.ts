import { createRoute } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeJson } from '../http/errors.js';
import { createRouter, PUBLISHER_ERRORS, PUBLISHER_SECURITY, type Router } from '../http/router.js';
import { sedimentRiskResultSchema, sedimentRiskUploadSchema } from './sedimentRisk.schemas.js';
import { publishSedimentRisk } from './sedimentRisk.service.js';

const publishSedimentRiskRoute = createRoute({
  method: 'put',
  path: '/publisher/sediment-risk',
  operationId: 'publishSedimentRisk',
  tags: ['Publisher'],
  summary: 'Upload the sediment risk per 1 km mesh; safe to retry',
  description:
    'A rise to level 3 or above alerts the mesh at once. A fall is published after 60 minutes of lower readings.',
  security: PUBLISHER_SECURITY,
  request: {
    body: { ...describeJson(sedimentRiskUploadSchema, 'One observation.'), required: true },
  },
  responses: {
    200: describeJson(sedimentRiskResultSchema, 'The readings and their notices are committed.'),
    ...PUBLISHER_ERRORS,
  },
});

export function createSedimentRiskRoutes(context: ServerContext): Router {
  const router = createRouter();
  router.openapi(publishSedimentRiskRoute, async (c) => {
    const { notices, ignoredCellCount } = await publishSedimentRisk(context, c.req.valid('json'), {
      publisher: c.get('publisher'),
    });
    return c.json({ noticeIds: notices.map(({ id }) => id), ignoredCellCount }, 200);
  });
  return router;
}
