import { formatDateTime, formatRecentTime } from './dateFormat';

const NOW_MS = Date.parse('2027-07-09T00:10:00+09:00');

it.each([
  ['ja', '2027年7月8日 9:05'],
  ['en', '8 Jul 2027 9:05'],
] as const)('formats a date and time in %s', (language, expected) => {
  expect(formatDateTime('2027-07-08T09:05:00+09:00', language)).toBe(expected);
});

it('formats a time of the current day without its date', () => {
  expect(formatRecentTime('2027-07-09T00:05:00+09:00', 'ja', NOW_MS)).toBe('0:05');
});

it('formats a time before midnight with its date', () => {
  expect(formatRecentTime('2027-07-08T23:55:00+09:00', 'ja', NOW_MS)).toBe('7月8日 23:55');
});
