import { convertToDegrees, convertToRadians } from '@/domain/geo/angles';
import type { Coordinate } from '@/types/api';

/** The width of the world at zoom 0, in points. */
export const WORLD_SIZE = 256;

/** A Web Mercator position in points from the north-west corner of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): WorldPoint {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: WorldPoint, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lon: (x / worldSize - 0.5) * 360,
  };
}
