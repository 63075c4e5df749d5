import { bbox } from '@turf/bbox';
import type { Geometry } from 'geojson';

import type { BoundingBox } from '../geo/geo.schemas.js';
import { METERS_PER_DEGREE } from '../routing/planarGeometry.js';

export function getBounds(geometries: Geometry[]): BoundingBox {
  const [west, south, east, north] = bbox({ type: 'GeometryCollection', geometries });
  return { west, south, east, north };
}

export function expandBounds(bounds: BoundingBox, marginM: number): BoundingBox {
  const latitudeMargin = marginM / METERS_PER_DEGREE;
  const longitudeMargin = latitudeMargin / Math.cos((bounds.north * Math.PI) / 180);
  return {
    west: bounds.west - longitudeMargin,
    south: bounds.south - latitudeMargin,
    east: bounds.east + longitudeMargin,
    north: bounds.north + latitudeMargin,
  };
}

/** Returns the common part of two boxes, or undefined when they are disjoint. */
export function intersectBounds(first: BoundingBox, second: BoundingBox): BoundingBox | undefined {
  const west = Math.max(first.west, second.west);
  const south = Math.max(first.south, second.south);
  const east = Math.min(first.east, second.east);
  const north = Math.min(first.north, second.north);
  return west <= east && south <= north ? { west, south, east, north } : undefined;
}
