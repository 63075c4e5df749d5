import { getDepthReach, parseDepthRange } from './floodDepth';

it.each([
  ['0-0.5', { minM: 0, maxM: 0.5 }],
  ['10-20', { minM: 10, maxM: 20 }],
  ['5+', { minM: 5, maxM: null }],
])('parses the depth class %s', (value, expected) => {
  expect(parseDepthRange(value)).toEqual(expected);
});

it.each([
  ['0-0.5', 'belowFloor'],
  ['0.5-3', 'groundFloor'],
  ['3-5', 'upperFloor'],
  ['5-10', 'roof'],
  ['5+', 'roof'],
  ['10-20', 'apartmentBlock'],
  ['20+', 'highRise'],
])('maps the depth class %s to %s', (value, expected) => {
  expect(getDepthReach(parseDepthRange(value))).toBe(expected);
});
