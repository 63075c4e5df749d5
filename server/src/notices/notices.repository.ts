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
function isActiveAt(now: Date): SQL {
  const { isSuperseded, isCancellation, expiresAt } = noticesTable;
  return sql`(NOT ${isSuperseded} AND NOT ${isCancellation}
    AND (${expiresAt} IS NULL OR ${expiresAt} > ${sql.param(now, expiresAt)}))`;
}

/** Such a notice is served and stored whatever its age. */
export function isActiveEvacuationAt(now: Date): SQL {
  return sql`(${eq(noticesTable.category, 'evacuation')} AND ${isActiveAt(now)})`;
}

async function findNoticesByColumn(
  executor: QueryExecutor,
  columnName: 'id' | 'supersededNoticeId',
  values: string[],
): Promise<Map<string, StoredNotice>> {
  const column = noticesTable[columnName];
  const storedByValue = new Map<string, StoredNotice>();
  for (const batch of splitIntoBatches(values)) {
    const rows = await executor
      .select({
        value: sql<string>`${column}`,
        payload: noticesTable.payload,
        isSuperseded: noticesTable.isSuperseded,
      })
      .from(noticesTable)
      .where(inArray(column, batch));
    for (const { value, payload, isSuperseded } of rows) {
      storedByValue.set(value, { notice: parsePayload(payload), isSuperseded });
    }
  }
  return storedByValue;
}

export function findNoticesById(
  executor: QueryExecutor,
  ids: string[],
): Promise<Map<string, StoredNotice>> {
  return findNoticesByColumn(executor, 'id', ids);
}

/** Maps each id that the log holds to the newest notice of its supersession chain. */
export async function findChainHeads(
  executor: QueryExecutor,
  ids: string[],
): Promise<Map<string, Notice>> {
  const storedById = await findNoticesById(executor, ids);
  const headById = new Map<string, Notice>();
  let openChains = [...storedById];
  while (openChains.length > 0) {
    openChains.forEach(([id, { notice }]) => headById.set(id, notice));
    const supersededIds = openChains
      .filter(([, { isSuperseded }]) => isSuperseded)
      .map(([, { notice }]) => notice.id);
    const successors = await findNoticesByColumn(executor, 'supersededNoticeId', supersededIds);
    openChains = openChains.flatMap(([id, { notice }]) => {
      const successor = successors.get(notice.id);
      return successor ? [[id, successor]] : [];
    });
  }
  return headById;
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
export async function deleteOldNotices(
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
        not(isActiveEvacuationAt(now)),
      ),
    )
    .limit(limit);
  return result.affectedRows;
}
