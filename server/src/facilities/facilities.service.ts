import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../db/database.js';
import { listFacilities } from './facilities.repository.js';
import type { Facility } from './facilities.schemas.js';
import { matchStoredFacilities } from './facilityIdentity.js';
import type { ImportedFacility } from './mergeFacilityRows.js';

export interface FacilityUpdate {
  facilities: Facility[];
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

const FACILITY_ID_BYTE_COUNT = 8;

/**
 * Phones keep ids as favourites. Unlike a counter, a random id is not issued again after a failed
 * build or a restored backup. The prefix stops a spreadsheet from reading it as a number.
 */
function createFacilityId(): string {
  return `f_${randomBytes(FACILITY_ID_BYTE_COUNT).toString('hex')}`;
}

/** Assigns ids and counts the differences from the stored facilities, without writing. */
export async function planFacilityUpdate(
  database: Database,
  importedFacilities: ImportedFacility[],
  now: Date,
): Promise<FacilityUpdate> {
  const storedFacilities = await listFacilities(database);
  const matches = matchStoredFacilities(importedFacilities, storedFacilities);

  let changedCount = 0;
  const facilities = importedFacilities.map((imported): Facility => {
    const stored = matches.get(imported);
    if (stored && isDeepStrictEqual(stored, { ...stored, ...imported })) return stored;
    if (stored) changedCount += 1;
    return {
      id: stored?.id ?? createFacilityId(),
      ...imported,
      openStatus: 'unknown',
      updatedAt: now.toISOString(),
    };
  });
  return {
    facilities,
    addedCount: importedFacilities.length - matches.size,
    changedCount,
    removedCount: storedFacilities.length - matches.size,
  };
}
