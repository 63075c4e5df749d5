import { computeRetryDelayMs } from './updateSchedule';

it.each([
  ['network', 1, 15_000],
  ['network', 3, 60_000],
  ['network', 50, 600_000],
  ['corrupt', 1, 15_000],
  ['corrupt', 50, 21_600_000],
  ['unsupportedFormat', 1, 21_600_000],
])('delays the retry after %s failure number %i by %i ms', (failure, failureCount, expected) => {
  expect(computeRetryDelayMs(failure, failureCount)).toBe(expected);
});
