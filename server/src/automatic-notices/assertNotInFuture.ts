import { ApiError } from '../http/errors.js';
import { MINUTE_MS } from '../time.js';

const MAX_CLOCK_SKEW_MINUTES = 10;

/** A stored future time would make every correct upload until then look old, and be ignored. */
export function assertNotInFuture(fieldName: string, time: Date, now: Date): void {
  if (time.getTime() - now.getTime() > MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) {
    throw new ApiError(
      422,
      'time_in_future',
      `${fieldName} ${time.toISOString()} is more than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead of the server time ${now.toISOString()}`,
    );
  }
}
