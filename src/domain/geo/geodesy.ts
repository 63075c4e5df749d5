import type { Coordinate } from '@/types/api';

import { convertToDegrees, convertToRadians, normalizeAngle } from './angles';

const EARTH_RADIUS_M = 6_371_000;

/** The haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from true north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lonDelta = convertToRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeAngle(convertToDegrees(Math.atan2(east, north)));
}

/** The point reached from `origin` after `distanceM` along the great circle at `bearingDeg`. */
export function computeDestination(
  origin: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = convertToRadians(bearingDeg);
  const originLat = convertToRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: convertToDegrees(lat), lon: origin.lon + convertToDegrees(lonDelta) };
}
