import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  stack?: string[];
  cause?: SerializedError;
}

/**
 * Omits the message and every other property: driver errors quote query parameters, which hold
 * residents' mesh codes, coordinates and token hashes.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+$/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'Fixed message')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
