import type { ServerContext } from '../context.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import type { Database } from '../db/database.js';
import { createQueryCache } from '../db/queryCache.js';
import { MINUTE_MS } from '../time.js';
import { formatCursor, parseCursor, type NoticeCursor } from './noticeCursor.js';
import {
  listFeedEntries,
  listPayloads,
  type FeedEntry,
  type FeedFilter,
} from './noticeFeed.repository.js';
import { getLogHead, isPositionInLog, LOG_START } from './noticeLog.repository.js';
import type { NoticeQuery } from './notices.schemas.js';

const MEBIBYTE = 1024 * 1024;
const MAX_PAGE_NOTICE_COUNT = 200;
/** Small enough to finish within the app's request timeout on a congested network. */
const MAX_PAGE_SIZE_BYTES = MEBIBYTE / 4;

interface PageIndex {
  sequences: number[];
  cursor: string;
  hasMore: boolean;
}

/** Resolves to the JSON of a `NoticePage`. */
export type NoticeFeed = (query: NoticeQuery) => Promise<Buffer<ArrayBuffer>>;

async function resolveCursor(database: Database, since: string): Promise<NoticeCursor> {
  const cursor = parseCursor(since);
  return cursor && (await isPositionInLog(database, cursor))
    ? cursor
    : { ...LOG_START, isInitialFetch: true };
}

/** Always takes the first entry, however large. */
function takePageEntries(candidates: FeedEntry[]): FeedEntry[] {
  let totalSizeBytes = 0;
  return candidates.slice(0, MAX_PAGE_NOTICE_COUNT).filter(({ sizeBytes }, index) => {
    totalSizeBytes += sizeBytes;
    return index === 0 || totalSizeBytes <= MAX_PAGE_SIZE_BYTES;
  });
}

async function loadPageIndex(database: Database, filter: FeedFilter): Promise<PageIndex> {
  const isUpToDate = filter.cursor.sequence === filter.head.sequence;
  const candidates = isUpToDate
    ? []
    : await listFeedEntries(database, filter, MAX_PAGE_NOTICE_COUNT + 1);
  const entries = takePageEntries(candidates);
  const hasMore = entries.length < candidates.length;
  const nextCursor = hasMore
    ? { ...filter.cursor, ...entries.at(-1) }
    : { ...filter.head, isInitialFetch: false };
  return {
    sequences: entries.map(({ sequence }) => sequence),
    cursor: formatCursor(nextCursor),
    hasMore,
  };
}

async function loadPageBody(
  database: Database,
  { sequences, cursor, hasMore }: PageIndex,
): Promise<Buffer<ArrayBuffer>> {
  const payloads = await listPayloads(database, sequences);
  return Buffer.from(`{"notices":[${payloads.join()}],"cursor":"${cursor}","hasMore":${hasMore}}`);
}

/**
 * Every request reads the log's head from MySQL. The log up to a head is immutable, so the other
 * queries are cached under a key that includes a log position, and no page is ever stale.
 */
export function createNoticeFeed({
  database,
  residentDatabase,
  getNow,
}: ServerContext): NoticeFeed {
  const getHead = coalesceQuery(() => getLogHead(database));
  const getCursor = createQueryCache<NoticeCursor>(MEBIBYTE);
  const getPageIndex = createQueryCache<PageIndex>(
    4 * MEBIBYTE,
    (page) => 8 * page.sequences.length,
  );
  const getPageBody = createQueryCache<Buffer<ArrayBuffer>>(16 * MEBIBYTE, (body) => body.length);

  return async ({ since = '', meshCodes = [] }) => {
    const head = await getHead();
    const headKey = `${head.sequence}-${head.nonce}`;
    const cursor = await getCursor(`${headKey} ${since}`, () =>
      resolveCursor(residentDatabase, since),
    );

    // The clock only decides which old notices an initial fetch omits.
    const now = getNow();
    const minuteIndex = Math.floor(now.getTime() / MINUTE_MS);
    const page = await getPageIndex(
      `${headKey} ${formatCursor(cursor)} ${minuteIndex} ${meshCodes.toSorted().join()}`,
      () => loadPageIndex(residentDatabase, { cursor, head, meshCodes, now }),
    );

    return getPageBody(JSON.stringify(page), () => loadPageBody(residentDatabase, page));
  };
}
