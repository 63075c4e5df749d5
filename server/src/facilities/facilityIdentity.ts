import { getDistanceM } from '../geo/distance.js';
import { normalizeText } from '../tables/cellText.js';
import type { Facility } from './facilities.schemas.js';

export type FacilityIdentity = Pick<Facility, 'type' | 'name' | 'lat' | 'lon'>;

const SAME_SITE_RADIUS_M = 100;
const ID_MATCH_RADIUS_M = 500;

/** Whether two records name one site, whatever their types. */
export function isSameSite(first: FacilityIdentity, second: FacilityIdentity): boolean {
  return (
    getDistanceM(first, second) <= SAME_SITE_RADIUS_M &&
    normalizeText(first.name) === normalizeText(second.name)
  );
}

function getGroupKey({ type, name }: FacilityIdentity): string {
  return `${type} ${normalizeText(name)}`;
}

export function groupByTypeAndName<Item extends FacilityIdentity>(
  items: Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getGroupKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Pairs imported and stored facilities of the same type and name one to one, nearest first. */
export function matchStoredFacilities(
  importedFacilities: FacilityIdentity[],
  storedFacilities: Facility[],
): Map<FacilityIdentity, Facility> {
  const storedGroups = groupByTypeAndName(storedFacilities);
  const candidatePairs = importedFacilities
    .flatMap((imported) =>
      (storedGroups.get(getGroupKey(imported)) ?? [])
        .map((stored) => ({ imported, stored, distanceM: getDistanceM(imported, stored) }))
        .filter(({ distanceM }) => distanceM <= ID_MATCH_RADIUS_M),
    )
    .sort((first, second) => first.distanceM - second.distanceM);

  const matches = new Map<FacilityIdentity, Facility>();
  const matchedIds = new Set<string>();
  for (const { imported, stored } of candidatePairs) {
    if (matches.has(imported) || matchedIds.has(stored.id)) continue;
    matches.set(imported, stored);
    matchedIds.add(stored.id);
  }
  return matches;
}
