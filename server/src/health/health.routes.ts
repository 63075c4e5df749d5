import { createRoute, z } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import { describeErrors, describeJson } from '../http/errors.js';
import { createRouter, type Router } from '../http/router.js';
import { getLogHead } from '../notices/noticeLog.repository.js';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  tags: ['Operation'],
  summary: 'Whether this replica can read the database',
  responses: { 200: describeJson(healthSchema, 'Healthy.'), ...describeErrors(503) },
});

export function createHealthRoutes(context: ServerContext): Router {
  const router = createRouter();
  const checkDatabase = coalesceQuery(() => getLogHead(context.database));

  router.openapi(healthRoute, async (c) => {
    await checkDatabase();
    return c.json({ status: 'ok' as const }, 200);
  });

  return router;
}
