import { findMeshCode, getMeshBounds, getMeshCenter } from './mesh';

describe('findMeshCode', () => {
  it('gives the 1 km mesh of a point', () => {
    expect(findMeshCode({ lat: 34.421, lon: 138.031 })).toBe('51385002');
  });

  it('assigns a south-west corner to its own mesh', () => {
    expect(findMeshCode({ lat: 34.425, lon: 138.0375 })).toBe('51385013');
  });

  it.each([
    ['London', { lat: 51.5, lon: -0.12 }],
    ['Sydney', { lat: -33.87, lon: 151.21 }],
  ])('has no mesh for %s', (_name, point) => {
    expect(findMeshCode(point)).toBeNull();
  });
});

describe('getMeshCenter', () => {
  it('gives the middle of the cell', () => {
    expect(getMeshCenter('51385013')).toEqual({
      lat: expect.closeTo(34.429167, 5),
      lon: expect.closeTo(138.04375, 5),
    });
  });
});

describe('getMeshBounds', () => {
  it('spans 30 seconds of latitude and 45 of longitude', () => {
    expect(getMeshBounds('51385013')).toEqual({
      south: expect.closeTo(34.425, 5),
      north: expect.closeTo(34.433333, 5),
      west: expect.closeTo(138.0375, 5),
      east: expect.closeTo(138.05, 5),
    });
  });
});
