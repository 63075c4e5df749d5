export interface RecordedRequest {
  /** `WS` is a WebSocket connection (empty body) or a message sent on it. */
  method: string;
  url: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: string;
}

export type RouteHandler = (request: RecordedRequest) => Response | Promise<Response>;

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse(status: number): Response {
  return createJsonResponse({ error: { code: 'test_error', message: `status ${status}` } }, status);
}

export function createBytesResponse(bytes: Uint8Array): Response {
  return new Response(new Uint8Array(bytes));
}

/** For a server that accepts the request and never answers. */
export function createPendingResponse(): Promise<Response> {
  return new Promise(() => undefined);
}
