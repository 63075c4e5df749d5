import type { DataPackFailure } from '@/types/dataPack';

/** A phone can keep the process alive for days, so the check at launch is repeated. */
export const VERSION_CHECK_INTERVAL_MS = 6 * 60 * 60_000;

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_NETWORK_RETRY_DELAY_MS = 10 * 60_000;

/** `failureCount` is the number of consecutive failures, including this one. */
export function computeRetryDelayMs(failure: DataPackFailure, failureCount: number): number {
  // Only a new pack or a new app can fix this, and each attempt downloads the whole pack.
  if (failure === 'unsupportedFormat') return VERSION_CHECK_INTERVAL_MS;
  const maxDelayMs = failure === 'network' ? MAX_NETWORK_RETRY_DELAY_MS : VERSION_CHECK_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
