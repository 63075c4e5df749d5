import type { Coordinate } from '@/types/api';

import { type FacilityFilter, matchesFacilityFilter } from './facilityFilter';
import {
  createFacilityIndex,
  type FacilityIndex,
  findNearestFacilities,
  type MeasuredFacility,
} from './facilityIndex';

export const NEARBY_LIMIT = 10;
export const NEARBY_RADIUS_M = 5_000;

/** The largest index that an interpreter builds well within one frame. */
const MAX_FILTERED_INDEX_SIZE = 1_000;

export interface NearbyResult {
  /** At most `NEARBY_LIMIT` matches within `NEARBY_RADIUS_M`, nearest first. */
  withinRadius: MeasuredFacility[];
  /** The nearest match at any distance. It is set only when `withinRadius` is empty. */
  nearestBeyondRadius: MeasuredFacility | null;
}

/** The point that a list's distances are measured from. */
export interface DistanceOrigin {
  kind: 'position' | 'markedPoint' | 'cityHall';
  point: Coordinate;
}

const filteredIndexCaches = new WeakMap<FacilityIndex, Map<string, FacilityIndex>>();

/** A search for rare matches would visit the whole tree, so they get an index of their own. */
function getIndexForFilter(index: FacilityIndex, filter: FacilityFilter): FacilityIndex {
  const cache = filteredIndexCaches.get(index) ?? new Map<string, FacilityIndex>();
  const filterKey = `${filter.types.join()}/${filter.hazardType}`;
  const cachedIndex = cache.get(filterKey);
  if (cachedIndex) return cachedIndex;

  const matches = index.facilities.filter((facility) => matchesFacilityFilter(facility, filter));
  const filteredIndex =
    matches.length <= MAX_FILTERED_INDEX_SIZE ? createFacilityIndex(matches) : index;
  filteredIndexCaches.set(index, cache.set(filterKey, filteredIndex));
  return filteredIndex;
}

export function findNearbyFacilities(
  index: FacilityIndex,
  origin: Coordinate,
  filter: FacilityFilter,
): NearbyResult {
  const nearest = findNearestFacilities(getIndexForFilter(index, filter), origin, {
    limit: NEARBY_LIMIT,
    predicate: (facility) => matchesFacilityFilter(facility, filter),
  });
  const withinRadius = nearest.filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M);
  return {
    withinRadius,
    nearestBeyondRadius: withinRadius.length === 0 ? (nearest[0] ?? null) : null,
  };
}
