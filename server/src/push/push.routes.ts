import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';

import type { ServerContext } from '../context.js';
import { createBatchLoader } from '../db/batches.js';
import { parseBearerToken } from '../http/bearerTokens.js';
import { ApiError, describeErrors, describeJson } from '../http/errors.js';
import { createRouter, type Router } from '../http/router.js';
import { limitBodySize } from '../middleware/bodyLimit.js';
import { MAX_WATCHED_MESH_COUNT } from '../notices/notices.schemas.js';
import { getTopicMeshCode, pushTokenSchema, topicParametersSchema } from './push.schemas.js';
import {
  checkSubscriptionsExist,
  deleteSubscription,
  insertSubscription,
  type Subscription,
} from './pushSubscriptions.repository.js';
import { deletePushToken } from './pushTokens.repository.js';
import { createPushToken, createPushTokenAuthenticator } from './pushTokens.service.js';

/** These requests need no body, but some HTTP clients send `{}`. */
const MAX_BODY_BYTES = 1024;

const tags = ['Push'];
const security = [{ pushToken: [] }];

const createTokenRoute = createRoute({
  method: 'post',
  path: '/push/tokens',
  operationId: 'createPushToken',
  tags,
  summary: 'Create an anonymous push token',
  responses: { 201: describeJson(pushTokenSchema, 'The token.'), ...describeErrors(413, 429, 503) },
});

const subscribeRoute = createRoute({
  method: 'put',
  path: '/push/subscriptions/{topic}',
  operationId: 'createSubscription',
  tags,
  summary: 'Subscribe to a mesh',
  security,
  request: { params: topicParametersSchema },
  responses: { 204: { description: 'Subscribed.' }, ...describeErrors(400, 401, 413, 422, 503) },
});

const unsubscribeRoute = createRoute({
  method: 'delete',
  path: '/push/subscriptions/{topic}',
  operationId: 'deleteSubscription',
  tags,
  summary: 'Unsubscribe from a mesh',
  security,
  request: { params: topicParametersSchema },
  responses: { 204: { description: 'Not subscribed.' }, ...describeErrors(400, 401, 413, 503) },
});

const deleteTokenRoute = createRoute({
  method: 'delete',
  path: '/push/subscriptions',
  operationId: 'deletePushToken',
  tags,
  summary: 'Delete every subscription and the token',
  security,
  responses: { 204: { description: 'Deleted.' }, ...describeErrors(401, 413, 503) },
});

const streamRoute = createRoute({
  method: 'get',
  path: '/push/stream',
  operationId: 'openPushStream',
  tags,
  summary: 'The WebSocket stream of notices',
  description:
    'The client sends a `PushToken`; the server then sends `PushStreamMessage`s. An unknown token closes the socket with code 4401.',
  responses: { 101: { description: 'Upgraded to a WebSocket.' }, ...describeErrors(426) },
});

function rejectToken(): never {
  throw new ApiError(401, 'unauthorized', 'Authorization must be "Bearer <push token>"');
}

export function createPushRoutes(context: ServerContext): Router {
  const router = createRouter();
  const { residentDatabase } = context;
  const authenticateToken = createPushTokenAuthenticator(context);
  const isSubscribed = createBatchLoader((subscriptions: readonly Subscription[]) =>
    checkSubscriptionsExist(residentDatabase, subscriptions),
  );

  async function requireTokenId(c: Context): Promise<number> {
    const token = parseBearerToken(c.req.header('Authorization')) ?? rejectToken();
    return (await authenticateToken(token)) ?? rejectToken();
  }

  router.use('/push/*', limitBodySize(MAX_BODY_BYTES));

  router.openapi(createTokenRoute, async (c) =>
    c.json({ token: await createPushToken(context) }, 201),
  );

  router.openapi(subscribeRoute, async (c) => {
    const tokenId = await requireTokenId(c);
    const meshCode = getTopicMeshCode(c.req.valid('param').topic);
    // Every launch renews its subscriptions. Concurrent renewals share one query and take no lock.
    if (await isSubscribed({ tokenId, meshCode })) {
      return c.body(null, 204);
    }
    const result = await insertSubscription(
      residentDatabase,
      { tokenId, meshCode },
      MAX_WATCHED_MESH_COUNT,
    );
    if (result === 'unknown_token') {
      rejectToken();
    }
    if (result === 'limit_exceeded') {
      const message = `A token can have at most ${MAX_WATCHED_MESH_COUNT} subscriptions`;
      throw new ApiError(422, 'too_many_subscriptions', message);
    }
    return c.body(null, 204);
  });

  router.openapi(unsubscribeRoute, async (c) => {
    const tokenId = await requireTokenId(c);
    const meshCode = getTopicMeshCode(c.req.valid('param').topic);
    await deleteSubscription(residentDatabase, { tokenId, meshCode });
    return c.body(null, 204);
  });

  router.openapi(deleteTokenRoute, async (c) => {
    const tokenId = await requireTokenId(c);
    await deletePushToken(residentDatabase, tokenId);
    context.events.emit('pushTokenDeleted', tokenId);
    return c.body(null, 204);
  });

  // Upgrade requests go to the WebSocket server and never reach this handler.
  router.openapi(streamRoute, () => {
    throw new ApiError(426, 'upgrade_required', '/push/stream requires a WebSocket upgrade');
  });

  return router;
}
