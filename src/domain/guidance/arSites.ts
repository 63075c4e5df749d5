import { compareFacilityTypes } from '@/domain/facilities/facilityFilter';
import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { normalizeSearchText } from '@/domain/facilities/searchText';
import { computeDistanceM } from '@/domain/geo/geodesy';
import type { FacilityType } from '@/types/api';

/** A city's lists may put one school at different points of its grounds. */
const SITE_RADIUS_M = 50;

/** What one label stands for. `facility` is the one that the label opens. */
export interface ArSite extends MeasuredFacility {
  otherTypes: FacilityType[];
}

type FacilityGroup = [MeasuredFacility, ...MeasuredFacility[]];

function isSameSite(first: MeasuredFacility, second: MeasuredFacility): boolean {
  // The first check rejects most pairs without trigonometry.
  if (Math.abs(first.distanceM - second.distanceM) > SITE_RADIUS_M) return false;
  if (computeDistanceM(first.facility, second.facility) > SITE_RADIUS_M) return false;

  // One list may prefix the owner: 大富小学校 and 焼津市立大富小学校.
  const firstName = normalizeSearchText(first.facility.name);
  const secondName = normalizeSearchText(second.facility.name);
  return firstName.endsWith(secondName) || secondName.endsWith(firstName);
}

function canJoinGroup(group: FacilityGroup, candidate: MeasuredFacility): boolean {
  return (
    isSameSite(group[0], candidate) &&
    group.every(({ facility }) => facility.type !== candidate.facility.type)
  );
}

function createSite(group: FacilityGroup, targetId?: string): ArSite {
  group.sort((a, b) => compareFacilityTypes(a.facility, b.facility));
  const primary = group.find(({ facility }) => facility.id === targetId) ?? group[0];
  const others = group.filter((member) => member !== primary);
  return { ...primary, otherTypes: others.map(({ facility }) => facility.type) };
}

/** Merges the shelter, emergency site and AED of one name and location. Nearest first. */
export function groupFacilitiesBySite(facilities: MeasuredFacility[], targetId?: string): ArSite[] {
  const groups: FacilityGroup[] = [];
  for (const candidate of facilities) {
    const matchingGroup = groups.find((group) => canJoinGroup(group, candidate));
    if (matchingGroup) matchingGroup.push(candidate);
    else groups.push([candidate]);
  }
  return groups
    .map((group) => createSite(group, targetId))
    .sort((a, b) => a.distanceM - b.distanceM);
}
