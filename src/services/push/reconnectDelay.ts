const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Exponential backoff. `jitterFraction`, from 0 to 1, selects between half the delay and all of it,
 * so that the devices that one server restart disconnected do not all return together.
 */
export function computeReconnectDelayMs(failureCount: number, jitterFraction: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + jitterFraction)) / 2;
}
