import { and, eq, gt, gte, inArray, lte, or, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { subtractDays } from '../time.js';
import type { NoticeCursor } from './noticeCursor.js';
import type { LogPosition } from './noticeLog.repository.js';
import { isActiveAt } from './notices.repository.js';
import { CITY_WIDE_MESH_CODE, noticeMeshesTable, noticesTable } from './notices.table.js';

const INITIAL_FETCH_DAYS = 90;

export interface FeedEntry extends LogPosition {
  sizeBytes: number;
}

export interface FeedFilter {
  cursor: NoticeCursor;
  head: LogPosition;
  meshCodes: string[];
  now: Date;
}

function isInInitialFetch(now: Date): SQL | undefined {
  return or(
    gte(noticesTable.issuedAt, subtractDays(now, INITIAL_FETCH_DAYS)),
    and(eq(noticesTable.category, 'evacuation'), isActiveAt(now)),
  );
}

/** The city-wide entries and those for `meshCodes`, after `cursor` and up to `head`. */
export function listFeedEntries(
  database: Database,
  { cursor, head, meshCodes, now }: FeedFilter,
  limit: number,
): Promise<FeedEntry[]> {
  const { meshCode, sequence } = noticeMeshesTable;
  return database
    .selectDistinct({ sequence, nonce: noticesTable.nonce, sizeBytes: noticesTable.sizeBytes })
    .from(noticeMeshesTable)
    .innerJoin(noticesTable, eq(noticesTable.sequence, sequence))
    .where(
      and(
        inArray(meshCode, [CITY_WIDE_MESH_CODE, ...meshCodes]),
        gt(sequence, cursor.sequence),
        lte(sequence, head.sequence),
        cursor.isInitialFetch ? isInInitialFetch(now) : undefined,
      ),
    )
    .orderBy(sequence)
    .limit(limit);
}

export async function listPayloads(database: Database, sequences: number[]): Promise<string[]> {
  const rows = await database
    .select({ payload: noticesTable.payload })
    .from(noticesTable)
    .where(inArray(noticesTable.sequence, sequences))
    .orderBy(noticesTable.sequence);
  return rows.map(({ payload }) => payload);
}
