import { computeAngleDifference, getCompassPoint, normalizeAngle } from './angles';

describe('normalizeAngle', () => {
  it.each([
    [0, 0],
    [360, 0],
    [-360, 0],
    [-10, 350],
    [725, 5],
  ])('converts %d to %d', (angleDeg, expectedDeg) => {
    expect(normalizeAngle(angleDeg)).toBe(expectedDeg);
  });
});

describe('computeAngleDifference', () => {
  it.each([
    [10, 50, 40],
    [350, 10, 20],
    [10, 350, -20],
    [0, 180, -180],
    [720, 1, 1],
  ])('takes the short way from %d to %d', (fromDeg, toDeg, expectedDeg) => {
    expect(computeAngleDifference(fromDeg, toDeg)).toBe(expectedDeg);
  });
});

describe('getCompassPoint', () => {
  it.each([
    [0, 'n'],
    [22.4, 'n'],
    [22.5, 'ne'],
    [90, 'e'],
    [135, 'se'],
    [180, 's'],
    [225, 'sw'],
    [-90, 'w'],
    [337.4, 'nw'],
    [359, 'n'],
  ])('names a bearing of %d as %s', (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });
});
