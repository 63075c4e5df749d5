import { createRoute } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeJson } from '../http/errors.js';
import { createRouter, PUBLISHER_ERRORS, PUBLISHER_SECURITY, type Router } from '../http/router.js';
import { jmaReportResultSchema } from './jma.schemas.js';
import { publishJmaReport } from './jma.service.js';

const publishJmaReportRoute = createRoute({
  method: 'post',
  path: '/publisher/jma-reports',
  operationId: 'publishJmaReport',
  tags: ['Publisher'],
  summary: 'Turn a JMA weather warning report into notices; safe to retry',
  security: PUBLISHER_SECURITY,
  request: {
    body: {
      description: 'One VPWW55 to VPWW61 report, as JMA distributes it.',
      content: { 'application/xml': { schema: { type: 'string' } } },
      required: true,
    },
  },
  responses: {
    200: describeJson(jmaReportResultSchema, 'The report is processed.'),
    ...PUBLISHER_ERRORS,
  },
});

export function createJmaRoutes(context: ServerContext): Router {
  const router = createRouter();
  router.openapi(publishJmaReportRoute, async (c) => {
    const options = { publisher: c.get('publisher') };
    return c.json(await publishJmaReport(context, await c.req.text(), options), 200);
  });
  return router;
}
