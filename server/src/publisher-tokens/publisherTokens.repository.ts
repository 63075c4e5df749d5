import { eq, isNull } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { publisherTokensTable } from './publisherTokens.table.js';

type PublisherTokenRow = typeof publisherTokensTable.$inferSelect;

export function listActivePublisherTokens(database: Database): Promise<PublisherTokenRow[]> {
  return database.select().from(publisherTokensTable).where(isNull(publisherTokensTable.revokedAt));
}

export async function insertPublisherToken(
  database: Database,
  row: Pick<PublisherTokenRow, 'name' | 'tokenHash' | 'createdAt'>,
): Promise<void> {
  await database.insert(publisherTokensTable).values({ ...row, activeName: row.name });
}

/** Returns whether an active token had that name. */
export async function markPublisherTokenRevoked(
  database: Database,
  name: string,
  revokedAt: Date,
): Promise<boolean> {
  const [result] = await database
    .update(publisherTokensTable)
    .set({ activeName: null, revokedAt })
    .where(eq(publisherTokensTable.activeName, name));
  return result.affectedRows > 0;
}
