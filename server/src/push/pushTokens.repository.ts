import { eq, inArray, lt } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { pushTokensTable } from './push.table.js';

type PushTokenRow = typeof pushTokensTable.$inferSelect;

export async function insertPushToken(
  database: Database,
  row: Omit<PushTokenRow, 'id'>,
): Promise<void> {
  await database.insert(pushTokensTable).values(row);
}

export function findPushTokens(
  database: Database,
  tokenHashes: readonly string[],
): Promise<PushTokenRow[]> {
  return database
    .select()
    .from(pushTokensTable)
    .where(inArray(pushTokensTable.tokenHash, tokenHashes));
}

export async function markPushTokensUsed(
  database: Database,
  tokenIds: number[],
  lastUsedAt: Date,
): Promise<void> {
  await database
    .update(pushTokensTable)
    .set({ lastUsedAt })
    .where(inArray(pushTokensTable.id, tokenIds));
}

/** Also deletes its subscriptions. */
export async function deletePushToken(database: Database, tokenId: number): Promise<void> {
  await database.delete(pushTokensTable).where(eq(pushTokensTable.id, tokenId));
}

/** Returns the deleted row count. */
export async function deleteUnusedPushTokens(
  database: Database,
  { usedBefore, limit }: { usedBefore: Date; limit: number },
): Promise<number> {
  const [result] = await database
    .delete(pushTokensTable)
    .where(lt(pushTokensTable.lastUsedAt, usedBefore))
    .limit(limit);
  return result.affectedRows;
}
