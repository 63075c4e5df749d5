import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from '../http/errors.js';

export function limitBodySize(maxSizeBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxSizeBytes,
    onError: () => {
      throw new ApiError(413, 'body_too_large', `The body exceeds ${maxSizeBytes} bytes`);
    },
  });
}
