import { inArray } from 'drizzle-orm';

import { splitIntoBatches } from '../db/batches.js';
import type { Transaction } from '../db/database.js';
import { sedimentMeshesTable, type SedimentMeshRow } from './sedimentRisk.table.js';

export async function findMeshRows(
  transaction: Transaction,
  meshCodes: string[],
): Promise<Map<string, SedimentMeshRow>> {
  const rowsByMeshCode = new Map<string, SedimentMeshRow>();
  for (const batch of splitIntoBatches(meshCodes)) {
    const rows = await transaction
      .select()
      .from(sedimentMeshesTable)
      .where(inArray(sedimentMeshesTable.meshCode, batch));
    for (const row of rows) rowsByMeshCode.set(row.meshCode, row);
  }
  return rowsByMeshCode;
}

export async function replaceMeshRows(
  transaction: Transaction,
  rows: SedimentMeshRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const meshCodes = batch.map((row) => row.meshCode);
    await transaction
      .delete(sedimentMeshesTable)
      .where(inArray(sedimentMeshesTable.meshCode, meshCodes));
    await transaction.insert(sedimentMeshesTable).values(batch);
  }
}
