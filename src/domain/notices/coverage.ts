import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { findMeshCode } from '@/domain/geo/mesh';
import type { AreaGeometry, Coordinate, PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

/**
 * Tests `areaGeo`, else `meshCodes`, else `cityBoundary`. Without a data pack the boundary is null,
 * and a city-wide notice is not known to cover any point.
 */
export function coversPoint(
  notice: PublishedNotice,
  point: Coordinate,
  cityBoundary: AreaGeometry | null,
): boolean {
  if (notice.areaGeo === null && notice.meshCodes.length > 0) {
    const meshCode = findMeshCode(point);
    return meshCode !== null && notice.meshCodes.includes(meshCode);
  }
  const area = notice.areaGeo ?? cityBoundary;
  return area !== null && booleanPointInPolygon([point.lon, point.lat], area);
}

export function findCoveredPlaces(
  notice: PublishedNotice,
  places: UserPlace[],
  cityBoundary: AreaGeometry | null,
): UserPlace[] {
  return places.filter((place) => coversPoint(notice, place, cityBoundary));
}
