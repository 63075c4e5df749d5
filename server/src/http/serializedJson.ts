import type { TypedResponse } from 'hono';

/** Answers 200 with JSON that was serialised once for many requests. Proxies must not reuse it. */
export function createSerializedJsonResponse<Body>(
  json: string | Buffer<ArrayBuffer>,
): Response & TypedResponse<Body, 200, 'json'> {
  return new Response(json, {
    headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache' },
  }) as Response & TypedResponse<Body, 200, 'json'>;
}
