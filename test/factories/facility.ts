import type { Facility, FacilityStatus } from '@/types/api';

import { createPoint } from './geo';
import { createTimestamp } from './time';

/** By default a shelter 300 m north of `TEST_POSITION`. */
export function createFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'shelter-1',
    type: 'shelter',
    name: '東小学校',
    nameKana: 'ひがししょうがっこう',
    ...createPoint(300),
    address: '栄町5-14-1',
    capacity: 1200,
    hazards: ['flood', 'earthquake'],
    openStatus: 'unknown',
    aedHours: null,
    notes: '',
    conditions: '',
    isRestricted: false,
    updatedAt: '2027-04-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A shelter 300 m north, an emergency site 500 m east and an AED 800 m south. */
export function createDefaultFacilities(): Facility[] {
  return [
    createFacility(),
    createFacility({
      id: 'site-1',
      type: 'emergency_shelter',
      name: '中央公園',
      nameKana: 'ちゅうおうこうえん',
      ...createPoint(500, 90),
      address: '本町2-1',
      capacity: null,
      hazards: ['earthquake', 'fire'],
    }),
    createFacility({
      id: 'aed-1',
      type: 'aed',
      name: '本町郵便局',
      nameKana: 'ほんまちゆうびんきょく',
      ...createPoint(800, 180),
      address: '本町4-8',
      capacity: null,
      hazards: [],
      aedHours: '平日 9:00〜17:00',
    }),
  ];
}

export function createFacilityStatus(overrides: Partial<FacilityStatus> = {}): FacilityStatus {
  return {
    facilityId: 'shelter-1',
    openStatus: 'open',
    updatedAt: createTimestamp(-15),
    ...overrides,
  };
}
