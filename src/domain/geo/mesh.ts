import { japanmesh } from 'japanmesh';

import type { BoundingBox, Coordinate } from '@/types/api';

const MESH_SIZE_M = 1000;

/** The south and west edges belong to a mesh, but floating-point error can put them just outside. */
const EDGE_TOLERANCE_DEG = 1e-9;

/** The JIS X 0410 code of the 1 km mesh at `point`, or null outside Japan. */
export function findMeshCode(point: Coordinate): string | null {
  try {
    return japanmesh.toCode(
      point.lat + EDGE_TOLERANCE_DEG,
      point.lon + EDGE_TOLERANCE_DEG,
      MESH_SIZE_M,
    );
  } catch {
    return null;
  }
}

export function getMeshCenter(meshCode: string): Coordinate {
  const { lat, lng } = japanmesh.toLatLngBounds(meshCode).getCenter();
  return { lat, lon: lng };
}

export function getMeshBounds(meshCode: string): BoundingBox {
  const bounds = japanmesh.toLatLngBounds(meshCode);
  const { lat: south, lng: west } = bounds.getSouthWest();
  const { lat: north, lng: east } = bounds.getNorthEast();
  return { west, south, east, north };
}
