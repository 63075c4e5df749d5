import { computeReconnectDelayMs } from './reconnectDelay';

describe('computeReconnectDelayMs', () => {
  it.each([
    [0, 0, 1_000],
    [0, 1, 2_000],
    [3, 0.5, 12_000],
    [5_000, 0, 30_000],
    [5_000, 1, 60_000],
  ])(
    'after %i failures with jitter %d, returns %i ms',
    (failureCount, jitterFraction, expectedMs) => {
      expect(computeReconnectDelayMs(failureCount, jitterFraction)).toBe(expectedMs);
    },
  );
});
