import { computeAngleDifference } from '@/domain/geo/angles';
import { computeBearingDeg, computeDistanceM } from '@/domain/geo/geodesy';
import { findMeshCode, getMeshBounds, getMeshCenter } from '@/domain/geo/mesh';

import { readRealData } from './realCities';

const geodesics = readRealData('reference-values/geodesic.json');
const meshes = readRealData('reference-values/mesh-jis-x-0410.json');

function measureLine({ start, end }) {
  const from = { lat: start[0], lon: start[1] };
  const to = { lat: end[0], lon: end[1] };
  return { distanceM: computeDistanceM(from, to), bearingDeg: computeBearingDeg(from, to) };
}

describe('distance and bearing', () => {
  it.each(geodesics.computed.cases)('equal the spherical values from $start to $end', (line) => {
    expect(measureLine(line)).toEqual({
      distanceM: expect.closeTo(line.sphere_distance_m, 2),
      bearingDeg: expect.closeTo(line.sphere_bearing, 3),
    });
  });

  it.each(geodesics.published_sphere)('match the published values for $name', (line) => {
    const { distanceM, bearingDeg } = measureLine(line);

    expect(Math.abs(distanceM - line.distance_m)).toBeLessThan(line.distance_tolerance_m);
    expect(Math.abs(bearingDeg - line.initial_bearing)).toBeLessThan(line.bearing_tolerance);
  });

  it.each([...geodesics.computed.cases, ...geodesics.published_ellipsoid])(
    'are within 0.5 percent and 0.2° of the ellipsoid from $start to $end',
    (line) => {
      const { distanceM, bearingDeg } = measureLine(line);

      expect(Math.abs(distanceM / line.distance_m - 1)).toBeLessThan(0.005);
      expect(Math.abs(computeAngleDifference(bearingDeg, line.initial_bearing))).toBeLessThan(0.2);
    },
  );
});

describe('mesh codes', () => {
  const cell = meshes.published_cell;

  it.each([...meshes.published, ...meshes.computed.cases, ...meshes.computed_edges.cases])(
    'place $lat, $lon in $mesh3',
    ({ lat, lon, mesh3 }) => {
      expect(findMeshCode({ lat, lon })).toBe(mesh3);
    },
  );

  it('give the published centre of a cell', () => {
    expect(getMeshCenter(cell.mesh3)).toEqual({
      lat: expect.closeTo(cell.centre[0], 6),
      lon: expect.closeTo(cell.centre[1], 6),
    });
  });

  it('give the published corners of a cell', () => {
    expect(getMeshBounds(cell.mesh3)).toEqual({
      south: expect.closeTo(cell.south_west[0], 6),
      west: expect.closeTo(cell.south_west[1], 6),
      north: expect.closeTo(cell.north_east[0], 6),
      east: expect.closeTo(cell.north_east[1], 6),
    });
  });
});
