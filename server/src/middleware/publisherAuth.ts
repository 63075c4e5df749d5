import type { MiddlewareHandler } from 'hono';

import type { ServerContext } from '../context.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import { hashToken, parseBearerToken } from '../http/bearerTokens.js';
import { ApiError } from '../http/errors.js';
import type { RouterEnvironment } from '../http/router.js';
import { listActivePublisherTokens } from '../publisher-tokens/publisherTokens.repository.js';
import { limitRequestRate } from './rateLimit.js';

function rejectLogin(): never {
  throw new ApiError(401, 'unauthorized', 'Authorization must be "Bearer <publisher token>"');
}

/**
 * Only failures pass through the rate limiter, so that someone on the same carrier address cannot
 * lock out an officer who has a valid token.
 */
export function authenticatePublisher(
  context: ServerContext,
): MiddlewareHandler<RouterEnvironment, string> {
  const limitFailedLogins = limitRequestRate(context.config, 'failedLogins');
  const listTokens = coalesceQuery(() => listActivePublisherTokens(context.database));

  return async (c, next) => {
    const token = parseBearerToken(c.req.header('Authorization'));
    if (token) {
      const tokenHash = hashToken(token);
      const record = (await listTokens()).find((candidate) => candidate.tokenHash === tokenHash);
      if (record) {
        c.set('publisher', { tokenId: record.id, name: record.name });
        return next();
      }
    }
    return limitFailedLogins(c, rejectLogin);
  };
}
