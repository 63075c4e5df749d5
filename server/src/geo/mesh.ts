import { z } from '@hono/zod-openapi';
import { japanmesh } from 'japanmesh';

import type { AreaGeometry, BoundingBox, Coordinate } from './geo.schemas.js';

const MESH_SIZE_M = 1000;
/** The south and west edges belong to a mesh, but japanmesh's rounding can miss them. */
const EDGE_EPSILON_DEG = 1e-9;

/** Whether `value` is a JIS X 0410 third-level (1 km) mesh code within Japan. */
export function isMeshCode(value: string): boolean {
  return /^\d{8}$/.test(value) && japanmesh.isValidCode(value);
}

export const meshCodeSchema = z
  .string()
  .refine(isMeshCode, 'must be the 8-digit code of a 1 km mesh in Japan')
  .openapi({ pattern: '^\\d{8}$', example: '52382235' });

/** Throws outside Japan. */
export function getMeshCode({ lat, lon }: Coordinate): string {
  return japanmesh.toCode(lat + EDGE_EPSILON_DEG, lon + EDGE_EPSILON_DEG, MESH_SIZE_M);
}

export function getMeshBounds(meshCode: string): BoundingBox {
  const bounds = japanmesh.toLatLngBounds(meshCode);
  const { lat: south, lng: west } = bounds.getSouthWest();
  const { lat: north, lng: east } = bounds.getNorthEast();
  return { west, south, east, north };
}

export function getMeshPolygon(meshCode: string): AreaGeometry {
  const { west, south, east, north } = getMeshBounds(meshCode);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
