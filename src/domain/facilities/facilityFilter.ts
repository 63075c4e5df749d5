import type { AvoidableHazardType, Facility, FacilityType, HazardType } from '@/types/api';

/** In order of precedence where several facilities share one spot. */
export const FACILITY_TYPES: FacilityType[] = ['shelter', 'emergency_shelter', 'aed'];

export const HAZARD_TYPES: HazardType[] = [
  'flood',
  'sediment',
  'earthquake',
  'tsunami',
  'fire',
  'inland_flood',
];

export interface FacilityFilter {
  types: FacilityType[];
  hazardType: HazardType | null;
}

export const DEFAULT_FACILITY_FILTER: FacilityFilter = { types: FACILITY_TYPES, hazardType: null };

/** With a `hazardType`, a facility whose hazards are not stated does not match. */
export function matchesFacilityFilter(
  facility: Facility,
  { types, hazardType }: FacilityFilter,
): boolean {
  return (
    types.includes(facility.type) && (hazardType === null || facility.hazards.includes(hazardType))
  );
}

export function compareFacilityTypes(a: Facility, b: Facility): number {
  return FACILITY_TYPES.indexOf(a.type) - FACILITY_TYPES.indexOf(b.type);
}

/** The hazard chips. `selectedHazardType` always has one, so that it can be switched off. */
export function listFilterableHazardTypes(
  facilities: Facility[],
  selectedHazardType: HazardType | null,
): HazardType[] {
  return HAZARD_TYPES.filter((hazardType) => {
    if (hazardType === selectedHazardType) return true;
    if (hazardType === 'tsunami')
      return facilities.some(({ hazards }) => hazards.includes('tsunami'));
    return hazardType !== 'inland_flood';
  });
}

/** The router has zones only for flood and sediment. */
export function getAvoidableHazardType(
  hazardType: HazardType | null,
): AvoidableHazardType | undefined {
  return hazardType === 'flood' || hazardType === 'sediment' ? hazardType : undefined;
}
