import clock from '../setup/clock.json';

const MS_PER_MINUTE = 60_000;

/** The clock at the start of every Jest test: 14:20 on 9 July 2027 in Japan. */
export const TEST_TIME_MS = Date.parse(clock.now);

/** An ISO timestamp relative to `TEST_TIME_MS`; a negative offset is in the past. */
export function createTimestamp(offsetMinutes = 0): string {
  return new Date(TEST_TIME_MS + offsetMinutes * MS_PER_MINUTE).toISOString();
}
