import { computeDestination } from '@/domain/geo/geodesy';
import type { AreaGeometry, BoundingBox, Coordinate } from '@/types/api';

export type PolygonGeometry = Extract<AreaGeometry, { type: 'Polygon' }>;

/** The default position of the test device, near the centre of mesh `TEST_MESH_CODE`. */
export const TEST_POSITION: Coordinate = { lat: 34.421, lon: 138.031 };
export const TEST_MESH_CODE = '51385002';
export const TEST_CITY_HALL: Coordinate = { lat: 34.43, lon: 138.04 };

/** The point `distanceM` from `TEST_POSITION`, by default to the north. */
export function createPoint(distanceM: number, bearingDeg = 0): Coordinate {
  return computeDestination(TEST_POSITION, bearingDeg, distanceM);
}

export function createBounds(center: Coordinate, halfWidthM: number): BoundingBox {
  return {
    north: computeDestination(center, 0, halfWidthM).lat,
    east: computeDestination(center, 90, halfWidthM).lon,
    south: computeDestination(center, 180, halfWidthM).lat,
    west: computeDestination(center, 270, halfWidthM).lon,
  };
}

export function createSquare(center = TEST_POSITION, halfWidthM = 100): PolygonGeometry {
  const { west, south, east, north } = createBounds(center, halfWidthM);
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}
