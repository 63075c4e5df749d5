import type { Coordinate } from '@/types/api';

import { type FacilityIndex, type MeasuredFacility, measureFacilitiesById } from './facilityIndex';

export interface FacilityReference {
  facilityId: string;
  facilityName: string;
}

/** A `FacilityReference` item is a favourite that the pack no longer lists. */
export type FacilityListItem = MeasuredFacility | FacilityReference;

/** Nearest first, followed by the favourites that `index` no longer lists. */
export function listFavouriteItems(
  index: FacilityIndex,
  origin: Coordinate,
  favourites: FacilityReference[],
): FacilityListItem[] {
  const facilityIds = favourites.map(({ facilityId }) => facilityId);
  return [
    ...measureFacilitiesById(index, origin, facilityIds),
    ...favourites.filter(({ facilityId }) => !index.facilitiesById.has(facilityId)),
  ];
}
