import { listPolygonRings } from './rings';

describe('listPolygonRings', () => {
  it('reads longitude first and separates the holes', () => {
    expect(listPolygonRings({ type: 'Polygon', coordinates: [[[138, 34]], [[139, 35]]] })).toEqual([
      { outerRing: [{ lat: 34, lon: 138 }], holes: [[{ lat: 35, lon: 139 }]] },
    ]);
  });

  it('lists each part of a multipolygon', () => {
    expect(
      listPolygonRings({ type: 'MultiPolygon', coordinates: [[[[138, 34]]], [[[139, 35]]]] }),
    ).toHaveLength(2);
  });
});
