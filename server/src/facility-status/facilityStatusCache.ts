import { coalesceQuery } from '../db/coalesceQuery.js';
import type { Database } from '../db/database.js';
import { listFacilityStatuses } from './facilityStatus.repository.js';

/** Bounds how late a replica shows another process's write, or a database outage. */
const MAX_AGE_MS = 250;

type ResponseBody = Buffer<ArrayBuffer>;

interface CacheEntry {
  body: ResponseBody | Promise<ResponseBody>;
  expiresAtMs: number;
}

export interface FacilityStatusCache {
  /** Returns a promise only while the body is loading, or after its query has failed. */
  getResponseBody: () => ResponseBody | Promise<ResponseBody>;
  invalidate: () => void;
}

/** Every open app polls the statuses, so one query and one serialisation serve many requests. */
export function createFacilityStatusCache(database: Database): FacilityStatusCache {
  const loadResponseBody = coalesceQuery(async () =>
    Buffer.from(JSON.stringify({ statuses: await listFacilityStatuses(database) })),
  );
  let entry: CacheEntry | undefined;

  function createEntry(expiresAtMs: number): CacheEntry {
    const newEntry: CacheEntry = {
      expiresAtMs,
      body: loadResponseBody().then((body) => {
        newEntry.body = body;
        return body;
      }),
    };
    return newEntry;
  }

  return {
    getResponseBody: () => {
      const nowMs = performance.now();
      if (!entry || nowMs >= entry.expiresAtMs) {
        entry = createEntry(nowMs + MAX_AGE_MS);
      }
      return entry.body;
    },
    invalidate: () => {
      entry = undefined;
    },
  };
}
