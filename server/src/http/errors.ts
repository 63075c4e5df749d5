import { z } from '@hono/zod-openapi';

const ERROR_DESCRIPTIONS = {
  400: 'A parameter is invalid or the body is malformed.',
  401: 'The bearer token is missing, unknown or revoked.',
  404: 'The resource does not exist.',
  409: 'The id is already used with other content.',
  413: 'The body exceeds the size limit.',
  416: 'The range is outside the file.',
  422: 'The body violates the schema or a publishing rule.',
  426: 'The request is not a WebSocket upgrade.',
  429: 'The rate limit is exceeded; see Retry-After.',
  500: 'An unexpected error occurred.',
  503: 'The service is temporarily unavailable; retry later.',
} as const;

export type ErrorStatus = keyof typeof ERROR_DESCRIPTIONS;

/** A refused request. HTTP answers `{error: {code, message}}`; the CLI prints the message. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const errorBodySchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .openapi('ErrorBody');

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

/** Declares a JSON response of an OpenAPI route. */
export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

type ErrorResponses<Status extends ErrorStatus> = Record<
  Status,
  JsonContent<typeof errorBodySchema>
>;

/** Declares the error responses of an OpenAPI route. */
export function describeErrors<Status extends ErrorStatus>(
  ...statuses: Status[]
): ErrorResponses<Status> {
  return Object.fromEntries(
    statuses.map((status) => [status, describeJson(errorBodySchema, ERROR_DESCRIPTIONS[status])]),
  ) as ErrorResponses<Status>;
}
