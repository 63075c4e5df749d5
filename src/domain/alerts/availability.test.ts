import { createTimestamp, TEST_TIME_MS } from '../../../test/factories/time';
import { isStatusReportRecent } from './availability';

describe('isStatusReportRecent', () => {
  it.each([
    [0, true],
    [360, true],
    [361, false],
  ])('for a report %i minutes old is %s', (ageMinutes, expected) => {
    expect(isStatusReportRecent(createTimestamp(-ageMinutes), TEST_TIME_MS)).toBe(expected);
  });

  it('is false before the first fetch', () => {
    expect(isStatusReportRecent(null, TEST_TIME_MS)).toBe(false);
  });
});
