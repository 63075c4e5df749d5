import { formatCursor } from './noticeCursor.js';
import type { FeedEntry, FeedRange } from './noticeFeed.repository.js';

export const MAX_PAGE_NOTICE_COUNT = 200;
/** Small enough to finish within the app's request timeout on a congested network. */
const MAX_PAGE_SIZE_BYTES = 256 * 1024;

const JSON_PREFIX = Buffer.from('{"notices":[');
const JSON_SEPARATOR = Buffer.from(',');

interface PageSelection {
  entries: FeedEntry[];
  cursor: string;
  hasMore: boolean;
}

/** Merges the meshes' entries into one page. It always takes the first entry, however large. */
export function selectPage(
  entriesByMesh: FeedEntry[][],
  { cursor, head }: FeedRange,
): PageSelection {
  const entryBySequence = new Map<number, FeedEntry>();
  for (const meshEntries of entriesByMesh) {
    meshEntries.forEach((entry) => entryBySequence.set(entry.sequence, entry));
  }

  let totalSizeBytes = 0;
  const entries = [...entryBySequence.values()]
    .sort((first, second) => first.sequence - second.sequence)
    .slice(0, MAX_PAGE_NOTICE_COUNT)
    .filter(({ sizeBytes }, index) => {
      totalSizeBytes += sizeBytes;
      return index === 0 || totalSizeBytes <= MAX_PAGE_SIZE_BYTES;
    });

  const hasMore = entries.length < entryBySequence.size;
  const nextCursor = hasMore
    ? { ...cursor, ...entries.at(-1) }
    : { ...head, isInitialFetch: false };
  return { entries, cursor: formatCursor(nextCursor), hasMore };
}

/** Builds the JSON of a `NoticePage` from the notices' stored JSON, without parsing it. */
export function serializePage(
  payloads: Buffer[],
  { cursor, hasMore }: PageSelection,
): Buffer<ArrayBuffer> {
  const elements = payloads
    .flatMap((payload) => (payload.length > 0 ? [JSON_SEPARATOR, payload] : []))
    .slice(1);
  const suffix = Buffer.from(`],"cursor":"${cursor}","hasMore":${hasMore}}`);
  return Buffer.concat([JSON_PREFIX, ...elements, suffix]);
}
