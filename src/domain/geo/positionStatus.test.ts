import { createPositionFix } from '../../../test/factories/positionFix';
import { getPositionStatus } from './positionStatus';

const fix = createPositionFix({ timestampMs: 0 });

describe('getPositionStatus', () => {
  it.each(['denied', 'undetermined'] as const)('is denied while permission is %s', (permission) => {
    expect(getPositionStatus({ permission, fix, hasPositioningError: false }, 0)).toBe('denied');
  });

  it('is searching before the first fix', () => {
    expect(
      getPositionStatus({ permission: 'granted', fix: null, hasPositioningError: false }, 0),
    ).toBe('searching');
  });

  it('is unavailable when positioning fails before the first fix', () => {
    expect(
      getPositionStatus({ permission: 'granted', fix: null, hasPositioningError: true }, 0),
    ).toBe('unavailable');
  });

  it.each([
    [60_000, 'current'],
    [60_001, 'stale'],
  ])('calls a fix that is %d ms old %s', (nowMs, expectedStatus) => {
    expect(
      getPositionStatus({ permission: 'granted', fix, hasPositioningError: false }, nowMs),
    ).toBe(expectedStatus);
  });
});
