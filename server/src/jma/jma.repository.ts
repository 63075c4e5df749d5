import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database.js';
import { jmaWarningsTable, type WarningState } from './jma.table.js';

export async function findWarningState(
  transaction: Transaction,
  areaCode: string,
  familyId: string,
): Promise<WarningState | undefined> {
  const [state] = await transaction
    .select()
    .from(jmaWarningsTable)
    .where(and(eq(jmaWarningsTable.areaCode, areaCode), eq(jmaWarningsTable.familyId, familyId)));
  return state;
}

export async function saveWarningState(
  transaction: Transaction,
  state: WarningState,
): Promise<void> {
  await transaction.insert(jmaWarningsTable).values(state).onDuplicateKeyUpdate({ set: state });
}
