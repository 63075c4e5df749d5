import {
  createNotice,
  createPoint,
  createSquare,
  TEST_MESH_CODE,
  TEST_POSITION,
} from '../../../test/factories';
import { coversPoint } from './coverage';

const CITY_BOUNDARY = createSquare(TEST_POSITION, 3000);
const LONDON = { lat: 51.5, lon: -0.12 };

describe('coversPoint', () => {
  const areaNotice = createNotice({ areaGeo: createSquare(), meshCodes: [TEST_MESH_CODE] });
  const meshNotice = createNotice({ meshCodes: [TEST_MESH_CODE] });
  const cityWideNotice = createNotice();

  it.each([
    [true, 'inside areaGeo', areaNotice, createPoint(50)],
    [false, 'in the mesh but outside areaGeo', areaNotice, createPoint(150)],
    [true, 'in a mesh of a notice without areaGeo', meshNotice, createPoint(150)],
    [false, 'in the city but outside the meshes', meshNotice, createPoint(2000)],
    [false, 'outside Japan', meshNotice, LONDON],
    [true, 'inside the boundary of a city-wide notice', cityWideNotice, createPoint(2000)],
    [false, 'outside the boundary of a city-wide notice', cityWideNotice, createPoint(4000)],
  ])('returns %s for a point %s', (expected, _description, notice, point) => {
    expect(coversPoint(notice, point, CITY_BOUNDARY)).toBe(expected);
  });

  it('returns false for a city-wide notice while the boundary is unknown', () => {
    expect(coversPoint(cityWideNotice, TEST_POSITION, null)).toBe(false);
  });
});
