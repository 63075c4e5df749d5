import type { MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import proxyAddress from 'proxy-addr';

import type { Config } from '../config.js';
import { ApiError } from '../http/errors.js';
import type { RouterEnvironment } from '../http/router.js';

const WINDOW_MS = 60_000;

/** Counts per client address. X-Forwarded-For is read only from `config.trustedProxies`. */
export function limitRequestRate(
  config: Config,
  limitName: keyof Config['rateLimits'],
): MiddlewareHandler<RouterEnvironment> {
  const limit = config.rateLimits[limitName];
  const isTrustedProxy = proxyAddress.compile(config.trustedProxies);
  return rateLimiter<RouterEnvironment>({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator: (c) => proxyAddress(c.env.incoming, isTrustedProxy),
    handler: () => {
      throw new ApiError(429, 'rate_limited', `The limit is ${limit} requests per minute`);
    },
  });
}
