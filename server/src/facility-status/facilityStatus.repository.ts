import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database.js';
import { facilitiesTable } from '../facilities/facilities.table.js';
import type { FacilityStatus } from './facilityStatus.schemas.js';
import { facilityStatusesTable } from './facilityStatus.table.js';

/** Omits facilities that the published pack no longer lists. */
export async function listFacilityStatuses(database: Database): Promise<FacilityStatus[]> {
  const { facilityId, openStatus, updatedAt } = facilityStatusesTable;
  const rows = await database
    .select({ facilityId, openStatus, updatedAt })
    .from(facilityStatusesTable)
    .innerJoin(facilitiesTable, eq(facilitiesTable.id, facilityId))
    .orderBy(facilityId);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export async function saveFacilityStatus(
  transaction: Transaction,
  row: typeof facilityStatusesTable.$inferSelect,
): Promise<void> {
  await transaction.insert(facilityStatusesTable).values(row).onDuplicateKeyUpdate({ set: row });
}
