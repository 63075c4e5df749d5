import { randomBytes } from 'node:crypto';

import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database.js';
import type { Notice } from './notices.schemas.js';
import {
  CITY_WIDE_MESH_CODE,
  noticeLogHeadTable,
  noticeMeshesTable,
  noticesTable,
} from './notices.table.js';

/** The random `nonce` identifies an entry even when a restored backup reuses its `sequence`. */
export interface LogPosition {
  sequence: number;
  nonce: string;
}

export interface LogEntry extends LogPosition {
  payload: string;
}

export const LOG_START: LogPosition = { sequence: 0, nonce: '00000000' };

const HEAD_ROW_ID = 1;
const isHeadRow = eq(noticeLogHeadTable.id, HEAD_ROW_ID);

export async function initializeNoticeLog(database: Database): Promise<void> {
  await database
    .insert(noticeLogHeadTable)
    .ignore()
    .values({ id: HEAD_ROW_ID, ...LOG_START });
}

function requireHead([head]: LogPosition[]): LogPosition {
  if (!head) {
    throw new Error('notice_log_head has no row; run "npm run cli -- db migrate"');
  }
  return head;
}

export async function getLogHead(database: Database): Promise<LogPosition> {
  return requireHead(await database.select().from(noticeLogHeadTable).where(isHeadRow));
}

/**
 * Blocks other publishers until `transaction` ends. Sequences therefore become visible in order,
 * and a reader that has seen one can never miss a lower one.
 */
export async function lockLogHead(transaction: Transaction): Promise<LogPosition> {
  return requireHead(
    await transaction.select().from(noticeLogHeadTable).where(isHeadRow).for('update'),
  );
}

function createRow(notice: Notice, sequence: number): typeof noticesTable.$inferInsert {
  const payload = JSON.stringify(notice);
  return {
    sequence,
    nonce: randomBytes(4).toString('hex'),
    id: notice.id,
    payload,
    sizeBytes: Buffer.byteLength(payload),
    category: notice.category,
    issuedAt: new Date(notice.issuedAt),
    expiresAt: notice.expiresAt === null ? null : new Date(notice.expiresAt),
    isCancellation: notice.isCancellation,
    supersededNoticeId: notice.supersededNoticeId,
  };
}

/** Appends after the locked `head` and returns the new head. */
export async function insertLogEntries(
  transaction: Transaction,
  head: LogPosition,
  notices: Notice[],
  publisherTokenId: number | null,
): Promise<LogPosition> {
  const firstSequence = head.sequence + 1;
  const rows = notices.map((notice, index) => ({
    ...createRow(notice, firstSequence + index),
    publisherTokenId,
  }));
  await transaction.insert(noticesTable).values(rows);

  const meshRows = notices.flatMap(({ meshCodes }, index) =>
    (meshCodes.length > 0 ? meshCodes : [CITY_WIDE_MESH_CODE]).map((meshCode) => ({
      meshCode,
      sequence: firstSequence + index,
    })),
  );
  await transaction.insert(noticeMeshesTable).values(meshRows);

  const supersededIds = notices.flatMap(({ supersededNoticeId }) => supersededNoticeId ?? []);
  if (supersededIds.length > 0) {
    await transaction
      .update(noticesTable)
      .set({ isSuperseded: true })
      .where(inArray(noticesTable.id, supersededIds));
  }

  const { sequence, nonce } = rows.at(-1) ?? head;
  await transaction.update(noticeLogHeadTable).set({ sequence, nonce }).where(isHeadRow);
  return { sequence, nonce };
}

export async function isPositionInLog(
  database: Database,
  { sequence, nonce }: LogPosition,
): Promise<boolean> {
  if (sequence === LOG_START.sequence) {
    return nonce === LOG_START.nonce;
  }
  const isSameEntry = and(eq(noticesTable.sequence, sequence), eq(noticesTable.nonce, nonce));
  return (await database.$count(noticesTable, isSameEntry)) > 0;
}

export function listLogEntriesAfter(
  database: Database,
  position: LogPosition,
  limit: number,
): Promise<LogEntry[]> {
  const { sequence, nonce, payload } = noticesTable;
  return database
    .select({ sequence, nonce, payload })
    .from(noticesTable)
    .where(gt(sequence, position.sequence))
    .orderBy(sequence)
    .limit(limit);
}
