import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';

import type { Publisher } from '../publisher-tokens/publisher.js';
import { ApiError, describeErrors } from './errors.js';
import { formatIssues } from './formatIssues.js';

export interface RouterEnvironment {
  Bindings: HttpBindings;
  /** `publisher` is set on `/publisher/*` only. */
  Variables: { publisher: Publisher };
}

export type Router = OpenAPIHono<RouterEnvironment>;

export const PUBLISHER_SECURITY = [{ publisherToken: [] }];
export const PUBLISHER_ERRORS = describeErrors(400, 401, 413, 422, 429, 503);

/** An invalid parameter is answered with 400, and a body that violates its schema with 422. */
export function createRouter(): Router {
  return new OpenAPIHono<RouterEnvironment>({
    defaultHook: (result) => {
      if (result.success) {
        return;
      }
      throw result.target === 'json'
        ? new ApiError(422, 'invalid_body', formatIssues(result.error))
        : new ApiError(400, 'invalid_parameter', formatIssues(result.error));
    },
  });
}
