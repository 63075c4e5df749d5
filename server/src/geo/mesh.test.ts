import { describe, expect, it } from 'vitest';

import { getMeshBounds, getMeshCode, isMeshCode } from './mesh.js';

describe('getMeshCode', () => {
  it.each([
    ['inside a mesh', { lat: 34.42, lon: 138.03 }, '51385002'],
    ['on its south-west corner', { lat: 34.05, lon: 131.1 }, '51310068'],
  ])('finds the mesh of a point %s', (_, coordinate, expectedCode) => {
    expect(getMeshCode(coordinate)).toBe(expectedCode);
  });
});

describe('getMeshBounds', () => {
  it('spans 30 arcseconds of latitude and 45 of longitude', () => {
    expect(getMeshBounds('51385002')).toEqual({
      west: 138.025,
      south: expect.closeTo(34.416667, 6),
      east: 138.0375,
      north: 34.425,
    });
  });
});

describe('isMeshCode', () => {
  it.each(['513850', '513850021', '51388002', '99995002', '５１３８５００２'])(
    'rejects %s',
    (value) => {
      expect(isMeshCode(value)).toBe(false);
    },
  );
});
