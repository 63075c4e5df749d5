import { computeHourWidth } from './hourWidth';

it.each([
  ['four and a half hours', 390, 74, 76],
  ['three and a half hours', 320, 74, 80],
  ['one hour at minWidth when one and a half would be narrower', 320, 280, 280],
])('fits %s', (_name, windowWidth, minWidth, expectedWidth) => {
  expect(computeHourWidth(windowWidth, minWidth)).toBe(expectedWidth);
});
