import { getRelativeDirection } from './relativeDirection';

describe('getRelativeDirection', () => {
  it.each([
    [15, 'ahead'],
    [350, 'ahead'],
    [16, 'aheadRight'],
    [90, 'right'],
    [135, 'behindRight'],
    [-180, 'behind'],
    [225, 'behindLeft'],
    [-90, 'left'],
    [-16, 'aheadLeft'],
  ])('names %d° %s', (bearingDeg, expected) => {
    expect(getRelativeDirection(bearingDeg, null)).toBe(expected);
  });

  it.each([
    [20, 'ahead'],
    [21, 'aheadRight'],
  ])('after ahead, names %d° %s', (bearingDeg, expected) => {
    expect(getRelativeDirection(bearingDeg, 'ahead')).toBe(expected);
  });
});
