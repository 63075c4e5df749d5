import { formatDistance, formatFileSize, formatInteger } from './numberFormat';

it.each([
  [14.6, '15 m'],
  [99.4, '99 m'],
  [304, '300 m'],
  [996, '1.0 km'],
  [5240, '5.2 km'],
  [412_300, '412 km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [6_140_000, '6.1 MB'],
  [22_200_000, '22 MB'],
])('formats a size of %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

it('groups the thousands of an integer', () => {
  expect(formatInteger(1200, 'ja')).toBe('1,200');
});
