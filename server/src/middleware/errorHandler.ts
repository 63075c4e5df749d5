import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { ApiError } from '../http/errors.js';

const OUTAGE_RETRY_AFTER_S = 5;

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(400, 'invalid_content_type', 'Content-Type must be application/json');
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError(400, 'malformed_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable; retry later');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

function sendError(c: Context, { status, code, message }: ApiError): Response {
  if (status === 401) {
    c.header('WWW-Authenticate', 'Bearer');
  }
  if (status === 503) {
    c.header('Retry-After', String(OUTAGE_RETRY_AFTER_S));
  }
  return c.json({ error: { code, message } }, status);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const apiError = convertToApiError(error);
    if (apiError.status === 500) {
      // The route pattern, because the URL holds coordinates and mesh codes.
      logger.error({ err: error, method: c.req.method, route: routePath(c) }, 'Request failed');
    }
    return sendError(c, apiError);
  };
}

export function handleNotFound(c: Context): Response {
  return sendError(c, new ApiError(404, 'not_found', `No route for ${c.req.method} ${c.req.path}`));
}
