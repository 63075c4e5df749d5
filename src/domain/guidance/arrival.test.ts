import { createPoint, createPositionFix, TEST_POSITION } from '../../../test/factories';
import { hasArrivedAt, hasLowAccuracy } from './arrival';

describe('hasArrivedAt', () => {
  it.each([
    [19.9, true],
    [20.1, false],
  ])('at %d m is %s', (distanceM, expected) => {
    expect(hasArrivedAt(createPoint(distanceM), TEST_POSITION, 'current')).toBe(expected);
  });

  it('is false for a stale fix at the target', () => {
    expect(hasArrivedAt(TEST_POSITION, TEST_POSITION, 'stale')).toBe(false);
  });
});

describe('hasLowAccuracy', () => {
  it.each([
    [50, false],
    [51, true],
    [null, false],
  ])('with an accuracy of %s m is %s', (accuracyM, expected) => {
    expect(hasLowAccuracy(createPositionFix({ accuracyM }))).toBe(expected);
  });
});
