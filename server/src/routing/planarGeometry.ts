import type { Position } from 'geojson';

import type { Coordinate } from '../geo/geo.schemas.js';

export const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface Point {
  x: number;
  y: number;
}

export interface LocalProjection {
  projectCoordinate: (coordinate: Coordinate) => Point;
  projectPosition: (position: Position) => Point;
  /** The result is rounded to 7 decimals (1 cm), the precision of OpenStreetMap. */
  unprojectPoint: (point: Point) => Coordinate;
}

/** An equirectangular projection. In Japan its scale error is under 0.4% within 25 km of `origin`. */
export function createLocalProjection(origin: Coordinate): LocalProjection {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const projectCoordinate = ({ lat, lon }: Coordinate): Point => ({
    x: (lon - origin.lon) * metersPerLongitude,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  });
  return {
    projectCoordinate,
    projectPosition: (position) => projectCoordinate({ lon: position[0]!, lat: position[1]! }),
    unprojectPoint: ({ x, y }) => ({
      lat: Math.round((origin.lat + y / METERS_PER_DEGREE) * 1e7) / 1e7,
      lon: Math.round((origin.lon + x / metersPerLongitude) * 1e7) / 1e7,
    }),
  };
}

export function getPlanarDistance(start: Point, end: Point): number {
  // Math.hypot is several times slower in V8, and the router calls this for every path point.
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the fraction (0 to 1) of the segment at which it is nearest to `point`. */
export function findNearestFraction(start: Point, end: Point, point: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return 0;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return Math.min(1, Math.max(0, fraction));
}

/** Returns the fraction (0 to 1) of the first segment at which the other meets it, or null. */
export function findCrossingFraction(
  start: Point,
  end: Point,
  otherStart: Point,
  otherEnd: Point,
): number | null {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const otherDeltaX = otherEnd.x - otherStart.x;
  const otherDeltaY = otherEnd.y - otherStart.y;
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  if (determinant === 0) return null;
  const offsetX = otherStart.x - start.x;
  const offsetY = otherStart.y - start.y;
  const fraction = (offsetX * otherDeltaY - offsetY * otherDeltaX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  const isCrossing = fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isCrossing ? fraction : null;
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function getConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}
