import { computeDestination } from '@/domain/geo/geodesy';
import type { AreaGeometry, Coordinate } from '@/types/api';

const CIRCLE_VERTEX_COUNT = 48;

export interface PolygonRings {
  outerRing: Coordinate[];
  holes: Coordinate[][];
}

export function createCircleRing(center: Coordinate, radiusM: number): Coordinate[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, vertexIndex) =>
    computeDestination(center, (360 * vertexIndex) / CIRCLE_VERTEX_COUNT, radiusM),
  );
}

export function listPolygonRings(area: AreaGeometry): PolygonRings[] {
  const polygons = area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
  return polygons.map((rings) => {
    const [outerRing = [], ...holes] = rings.map((ring) =>
      ring.map(([lon = 0, lat = 0]) => ({ lat, lon })),
    );
    return { outerRing, holes };
  });
}
