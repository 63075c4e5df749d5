import { getMeshBounds } from '@/domain/geo/mesh';
import type { AreaGeometry, PublishedNotice } from '@/types/api';

/** `areaGeo`, else the squares of `meshCodes`. Null for a city-wide notice. */
export function getNoticeArea({ areaGeo, meshCodes }: PublishedNotice): AreaGeometry | null {
  if (areaGeo !== null || meshCodes.length === 0) return areaGeo;
  return {
    type: 'MultiPolygon',
    coordinates: meshCodes.map(getMeshBounds).map(({ west, south, east, north }) => [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ]),
  };
}
