import { createRoute } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { describeErrors, describeJson } from '../http/errors.js';
import { createRouter, PUBLISHER_ERRORS, PUBLISHER_SECURITY, type Router } from '../http/router.js';
import { createSerializedJsonResponse } from '../http/serializedJson.js';
import { limitBodySize } from '../middleware/bodyLimit.js';
import { createNoticeFeed } from './noticeFeed.js';
import { NOTICE_LIMITS, noticeInputSchema } from './noticeInput.schemas.js';
import {
  noticePageSchema,
  noticeQuerySchema,
  noticeSchema,
  type NoticePage,
} from './notices.schemas.js';
import { publishNotice } from './notices.service.js';

const listNoticesRoute = createRoute({
  method: 'get',
  path: '/notices',
  operationId: 'listNotices',
  tags: ['Notices'],
  summary: 'City-wide notices and those for the given meshes, oldest first',
  description:
    'Without `since`, or with a cursor that the log does not hold: the last 90 days, and older evacuation notices that are still active.',
  request: { query: noticeQuerySchema },
  responses: {
    200: describeJson(noticePageSchema, 'One page.'),
    ...describeErrors(400, 503),
  },
});

const publishNoticeRoute = createRoute({
  method: 'post',
  path: '/publisher/notices',
  operationId: 'publishNotice',
  tags: ['Publisher'],
  summary: 'Publish a notice; safe to retry',
  security: PUBLISHER_SECURITY,
  request: { body: { ...describeJson(noticeInputSchema, 'The notice.'), required: true } },
  responses: {
    200: describeJson(noticeSchema, 'The same id and content were already published.'),
    201: describeJson(noticeSchema, 'The notice is committed.'),
    ...describeErrors(409),
    ...PUBLISHER_ERRORS,
  },
});

export function createNoticeRoutes(context: ServerContext): Router {
  const router = createRouter();
  const getNoticePage = createNoticeFeed(context);

  router.openapi(listNoticesRoute, async (c) =>
    createSerializedJsonResponse<NoticePage>(await getNoticePage(c.req.valid('query'))),
  );

  router.use(publishNoticeRoute.path, limitBodySize(NOTICE_LIMITS.requestSizeBytes));
  router.openapi(publishNoticeRoute, async (c) => {
    const { notice, isCreated } = await publishNotice(context, c.req.valid('json'), {
      publisher: c.get('publisher'),
    });
    return c.json(notice, isCreated ? 201 : 200);
  });

  return router;
}
