import { pushTokenSchema, type PushStreamMessage } from './push.schemas.js';

export const CLOSE_CODES = {
  goingAway: 1001,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  malformedMessage: 4400,
  unknownToken: 4401,
  authenticationTimeout: 4408,
} as const;

export interface StreamLimits {
  authenticationTimeoutMs: number;
  heartbeatIntervalMs: number;
  /** How often the token of an open socket is checked again and recorded as used. */
  reauthenticationIntervalMs: number;
  maxClientMessageBytes: number;
  /** A socket with more unsent data is dropped; its client catches up from `GET /notices`. */
  maxBufferedBytes: number;
}

export const DEFAULT_STREAM_LIMITS: StreamLimits = {
  authenticationTimeoutMs: 30_000,
  heartbeatIntervalMs: 25_000,
  reauthenticationIntervalMs: 600_000,
  maxClientMessageBytes: 1024,
  maxBufferedBytes: 2 * 1024 * 1024,
};

function encodeMessage(message: PushStreamMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export const READY_MESSAGE = encodeMessage({ type: 'ready' });
export const HEARTBEAT_MESSAGE = encodeMessage({ type: 'heartbeat' });

/** `payload` is the notice's stored JSON. */
export function encodeNoticeMessage(payload: string): Buffer {
  return Buffer.from(`{"type":"notice","notice":${payload}}`);
}

export function parseTokenMessage(message: Buffer): string | undefined {
  try {
    return pushTokenSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return undefined;
  }
}
