import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { computeBearingDeg, computeDistanceM } from '@/domain/geo/geodesy';
import type { BoundingBox, Coordinate, Facility } from '@/types/api';

import { compareFacilityTypes } from './facilityFilter';

export interface FacilityIndex {
  facilities: Facility[];
  facilitiesById: Map<string, Facility>;
  /** Its item ids are indexes into `facilities`. */
  tree: KDBush;
}

/** A facility with its distance and bearing from some origin. */
export interface MeasuredFacility {
  facility: Facility;
  distanceM: number;
  bearingDeg: number;
}

export interface NearestFacilityQuery {
  limit?: number;
  maxDistanceM?: number;
  predicate?: (facility: Facility) => boolean;
}

export function createFacilityIndex(facilities: Facility[]): FacilityIndex {
  const facilitiesById = new Map<string, Facility>();
  const tree = new KDBush(facilities.length);
  for (const facility of facilities) {
    facilitiesById.set(facility.id, facility);
    tree.add(facility.lon, facility.lat);
  }
  return { facilities, facilitiesById, tree: tree.finish() };
}

export function measureFacility(origin: Coordinate, facility: Facility): MeasuredFacility {
  return {
    facility,
    distanceM: computeDistanceM(origin, facility),
    bearingDeg: computeBearingDeg(origin, facility),
  };
}

/** At one spot, a shelter precedes an emergency site and an AED. */
function compareByDistance(a: MeasuredFacility, b: MeasuredFacility): number {
  return a.distanceM - b.distanceM || compareFacilityTypes(a.facility, b.facility);
}

/** Nearest first. An id that `index` does not list is left out. */
export function measureFacilitiesById(
  index: FacilityIndex,
  origin: Coordinate,
  facilityIds: string[],
): MeasuredFacility[] {
  return facilityIds
    .flatMap((facilityId) => index.facilitiesById.get(facilityId) ?? [])
    .map((facility) => measureFacility(origin, facility))
    .sort(compareByDistance);
}

/** Nearest first by haversine distance. */
export function findNearestFacilities(
  { facilities, tree }: FacilityIndex,
  origin: Coordinate,
  { limit = Infinity, maxDistanceM = Infinity, predicate }: NearestFacilityQuery,
): MeasuredFacility[] {
  const isMatch = predicate && ((itemId: number) => predicate(facilities[itemId] as Facility));
  return around(tree, origin.lon, origin.lat, limit, maxDistanceM / 1000, isMatch)
    .map((itemId) => measureFacility(origin, facilities[itemId] as Facility))
    .sort(compareByDistance);
}

/** In pack order, so that the result does not depend on the shape of the tree. */
export function findFacilitiesInBounds(
  { facilities, tree }: FacilityIndex,
  { west, south, east, north }: BoundingBox,
): Facility[] {
  return tree
    .range(west, south, east, north)
    .sort((a, b) => a - b)
    .map((itemId) => facilities[itemId] as Facility);
}
