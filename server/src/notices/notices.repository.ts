import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';

import { splitIntoBatches } from '../db/batches.js';
import type { Database, QueryExecutor } from '../db/database.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';
import { getLogHead } from './noticeLog.repository.js';
import type { StoredNotice } from './noticeRules.js';
import type { Notice } from './notices.schemas.js';
import { noticesTable } from './notices.table.js';

export interface ListedNotice extends StoredNotice {
  isActive: boolean;
  /** `null` for the CLI. */
  publisherName: string | null;
}

export function parsePayload(payload: string): Notice {
  return JSON.parse(payload) as Notice;
}

/** Not expired, not superseded and not a cancellation. */
export function isActiveAt(now: Date): SQL {
  const { isSuperseded, isCancellation, expiresAt } = noticesTable;
  return sql`(NOT ${isSuperseded} AND NOT ${isCancellation}
    AND (${expiresAt} IS NULL OR ${expiresAt} > ${sql.param(now, expiresAt)}))`;
}

export async function findNoticesById(
  executor: QueryExecutor,
  ids: string[],
): Promise<Map<string, StoredNotice>> {
  const storedById = new Map<string, StoredNotice>();
  for (const idBatch of splitIntoBatches(ids)) {
    const rows = await executor
      .select({ payload: noticesTable.payload, isSuperseded: noticesTable.isSuperseded })
      .from(noticesTable)
      .where(inArray(noticesTable.id, idBatch));
    for (const { payload, isSuperseded } of rows) {
      const notice = parsePayload(payload);
      storedById.set(notice.id, { notice, isSuperseded });
    }
  }
  return storedById;
}

/** Oldest first. */
export async function listNotices(
  database: Database,
  { now, isActiveOnly }: { now: Date; isActiveOnly: boolean },
): Promise<ListedNotice[]> {
  const rows = await database
    .select({
      payload: noticesTable.payload,
      isSuperseded: noticesTable.isSuperseded,
      isActive: isActiveAt(now).mapWith(Boolean),
      publisherName: publisherTokensTable.name,
    })
    .from(noticesTable)
    .leftJoin(publisherTokensTable, eq(publisherTokensTable.id, noticesTable.publisherTokenId))
    .where(isActiveOnly ? isActiveAt(now) : undefined)
    .orderBy(noticesTable.sequence);
  return rows.map(({ payload, ...row }) => ({ ...row, notice: parsePayload(payload) }));
}

/** Returns the deleted row count. The newest entry stays, because current cursors point at it. */
export async function deleteEndedNotices(
  database: Database,
  { issuedBefore, now, limit }: { issuedBefore: Date; now: Date; limit: number },
): Promise<number> {
  const head = await getLogHead(database);
  const [result] = await database
    .delete(noticesTable)
    .where(
      and(
        lt(noticesTable.issuedAt, issuedBefore),
        lt(noticesTable.sequence, head.sequence),
        not(isActiveAt(now)),
      ),
    )
    .limit(limit);
  return result.affectedRows;
}
