import { and, eq, gt, gte, inArray, lte, or, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { subtractDays } from '../time.js';
import type { NoticeCursor } from './noticeCursor.js';
import type { LogPosition } from './noticeLog.repository.js';
import { isActiveEvacuationAt } from './notices.repository.js';
import { noticeMeshesTable, noticesTable } from './notices.table.js';

const INITIAL_FETCH_DAYS = 90;

export interface FeedEntry extends LogPosition {
  sizeBytes: number;
}

/** The entries after `cursor`, up to and including `head`. */
export interface FeedRange {
  cursor: NoticeCursor;
  head: LogPosition;
  now: Date;
}

function isInRange({ cursor, head }: FeedRange): SQL | undefined {
  const { sequence } = noticeMeshesTable;
  return and(gt(sequence, cursor.sequence), lte(sequence, head.sequence));
}

function isInInitialFetch(now: Date): SQL | undefined {
  return or(
    gte(noticesTable.issuedAt, subtractDays(now, INITIAL_FETCH_DAYS)),
    isActiveEvacuationAt(now),
  );
}

export async function findMeshCodesInRange(
  database: Database,
  range: FeedRange,
): Promise<Set<string>> {
  const rows = await database
    .selectDistinct({ meshCode: noticeMeshesTable.meshCode })
    .from(noticeMeshesTable)
    .where(isInRange(range));
  return new Set(rows.map(({ meshCode }) => meshCode));
}

export function listMeshEntries(
  database: Database,
  range: FeedRange,
  meshCode: string,
  limit: number,
): Promise<FeedEntry[]> {
  const { sequence } = noticeMeshesTable;
  return database
    .select({ sequence, nonce: noticesTable.nonce, sizeBytes: noticesTable.sizeBytes })
    .from(noticeMeshesTable)
    .innerJoin(noticesTable, eq(noticesTable.sequence, sequence))
    .where(
      and(
        eq(noticeMeshesTable.meshCode, meshCode),
        isInRange(range),
        range.cursor.isInitialFetch ? isInInitialFetch(range.now) : undefined,
      ),
    )
    .orderBy(sequence)
    .limit(limit);
}

/** In the order of `sequences`, with an empty buffer for a notice that has been pruned. */
export async function listPayloads(
  database: Database,
  sequences: readonly number[],
): Promise<Buffer[]> {
  const rows = await database
    .select({ sequence: noticesTable.sequence, payload: noticesTable.payload })
    .from(noticesTable)
    .where(inArray(noticesTable.sequence, sequences));
  const payloadBySequence = new Map(rows.map(({ sequence, payload }) => [sequence, payload]));
  return sequences.map((sequence) => Buffer.from(payloadBySequence.get(sequence) ?? ''));
}
