import { millisecondsInHour } from 'date-fns/constants';

import { computeDistanceM } from '@/domain/geo/geodesy';
import { findMeshCode, getMeshCenter } from '@/domain/geo/mesh';
import type { Coordinate, Forecast, ForecastHour } from '@/types/api';
import type { ForecastPoint, WeatherCache } from '@/types/weather';

const FORECAST_HOUR_COUNT = 12;
/** Includes the neighbouring meshes, so a short walk offline keeps the forecast local. */
const MAX_LOCAL_DISTANCE_M = 2_000;

function findMeshCenter(point: Coordinate | null): Coordinate | null {
  const meshCode = point && findMeshCode(point);
  return meshCode === null ? null : getMeshCenter(meshCode);
}

/** A mesh centre, so that the server never learns `position`. Outside Japan there is no mesh. */
export function findForecastPoint(
  position: Coordinate | null,
  cityHall: Coordinate | null,
): ForecastPoint | null {
  const positionCenter = findMeshCenter(position);
  if (positionCenter) return { source: 'position', meshCenter: positionCenter };
  const cityHallCenter = findMeshCenter(cityHall);
  return cityHallCenter && { source: 'cityHall', meshCenter: cityHallCenter };
}

export function isForecastExpired({ expires }: Forecast, nowMs: number): boolean {
  return Date.parse(expires) <= nowMs;
}

export function isCacheValid(
  cache: WeatherCache,
  { lat, lon }: Coordinate,
  nowMs: number,
): boolean {
  return cache.lat === lat && cache.lon === lon && !isForecastExpired(cache, nowMs);
}

export function isCacheLocal(cache: WeatherCache, meshCenter: Coordinate): boolean {
  return computeDistanceM(cache, meshCenter) <= MAX_LOCAL_DISTANCE_M;
}

/** The current hour and those that follow, 12 at most. */
export function listUpcomingHours({ hours }: Forecast, nowMs: number): ForecastHour[] {
  return hours
    .filter(({ time }) => Date.parse(time) + millisecondsInHour > nowMs)
    .slice(0, FORECAST_HOUR_COUNT);
}
