import type { ServerContext } from '../context.js';
import { createBatchLoader } from '../db/batches.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import type { Database } from '../db/database.js';
import { createQueryCache } from '../db/queryCache.js';
import { MINUTE_MS } from '../time.js';
import { formatPosition, parseCursor, type NoticeCursor } from './noticeCursor.js';
import {
  findMeshCodesInRange,
  listMeshEntries,
  listPayloads,
  type FeedEntry,
  type FeedRange,
} from './noticeFeed.repository.js';
import { getLogHead, isPositionInLog, LOG_START } from './noticeLog.repository.js';
import { MAX_PAGE_NOTICE_COUNT, selectPage, serializePage } from './noticePage.js';
import type { NoticeQuery } from './notices.schemas.js';
import { CITY_WIDE_MESH_CODE } from './notices.table.js';

const MEBIBYTE = 1024 * 1024;
/** The approximate heap size of one feed entry or mesh code. */
const ELEMENT_SIZE_BYTES = 80;
/** Phones last fetched at different times. The cursors in one block of sequences share queries. */
const CURSOR_BLOCK_SIZE = 100;

async function resolveCursor(database: Database, since: string): Promise<NoticeCursor> {
  const cursor = parseCursor(since);
  return cursor && (await isPositionInLog(database, cursor))
    ? cursor
    : { ...LOG_START, isInitialFetch: true };
}

/** Caches per mesh, because residents share meshes although few watch the same set. */
function createEntryReader(
  database: Database,
): (range: FeedRange, meshCodes: string[]) => Promise<FeedEntry[][]> {
  const getMeshCodes = createQueryCache<Set<string>>(
    4 * MEBIBYTE,
    ({ size }) => size * ELEMENT_SIZE_BYTES,
  );
  const getEntries = createQueryCache<FeedEntry[]>(
    8 * MEBIBYTE,
    ({ length }) => length * ELEMENT_SIZE_BYTES,
  );

  return async ({ cursor, head, now }, meshCodes) => {
    const blockStart = cursor.sequence - (cursor.sequence % CURSOR_BLOCK_SIZE);
    const range = { cursor: { ...cursor, sequence: blockStart }, head, now };
    const rangeKey = `${blockStart} ${cursor.isInitialFetch} ${formatPosition(head)}`;
    const codesInRange = await getMeshCodes(rangeKey, () => findMeshCodesInRange(database, range));
    // The clock only decides which old notices an initial fetch omits.
    const minuteIndex = Math.floor(now.getTime() / MINUTE_MS);

    async function readMeshEntries(meshCode: string): Promise<FeedEntry[]> {
      const entries = await getEntries(`${rangeKey} ${minuteIndex} ${meshCode}`, () =>
        listMeshEntries(database, range, meshCode, CURSOR_BLOCK_SIZE + MAX_PAGE_NOTICE_COUNT + 1),
      );
      return entries.filter(({ sequence }) => sequence > cursor.sequence);
    }

    return Promise.all(meshCodes.filter((code) => codesInRange.has(code)).map(readMeshEntries));
  };
}

function createPayloadReader(database: Database): (entry: FeedEntry) => Promise<Buffer> {
  const getPayload = createQueryCache<Buffer>(16 * MEBIBYTE, ({ length }) => length);
  const loadPayload = createBatchLoader((sequences: readonly number[]) =>
    listPayloads(database, sequences),
  );
  return (entry) => getPayload(formatPosition(entry), () => loadPayload(entry.sequence));
}

/**
 * Creates a function that resolves to the JSON of a `NoticePage`. Every call reads the log's head
 * from MySQL. The log up to a head is immutable, so the other queries are cached under keys that
 * include a log position, and no page is ever stale.
 */
export function createNoticeFeed({
  database,
  residentDatabase,
  getNow,
}: ServerContext): (query: NoticeQuery) => Promise<Buffer<ArrayBuffer>> {
  const getHead = coalesceQuery(() => getLogHead(database));
  const getCursor = createQueryCache<NoticeCursor>(MEBIBYTE);
  const readEntries = createEntryReader(residentDatabase);
  const readPayload = createPayloadReader(residentDatabase);

  return async ({ since = '', meshCodes = [] }) => {
    const head = await getHead();
    const cursor = await getCursor(`${formatPosition(head)} ${since}`, () =>
      resolveCursor(residentDatabase, since),
    );
    const range = { cursor, head, now: getNow() };
    const page = selectPage(await readEntries(range, [CITY_WIDE_MESH_CODE, ...meshCodes]), range);
    return serializePage(await Promise.all(page.entries.map(readPayload)), page);
  };
}
