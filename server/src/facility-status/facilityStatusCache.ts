import { coalesceQuery } from '../db/coalesceQuery.js';
import type { Database } from '../db/database.js';
import { listFacilityStatuses } from './facilityStatus.repository.js';

/** Bounds how late a replica shows another process's write, or a database outage. */
const MAX_AGE_MS = 250;

export interface FacilityStatusCache {
  getResponseBody: () => Promise<Buffer<ArrayBuffer>>;
  invalidate: () => void;
}

/** Every open app polls the statuses, so one query and one serialisation serve many requests. */
export function createFacilityStatusCache(database: Database): FacilityStatusCache {
  const loadResponseBody = coalesceQuery(async () =>
    Buffer.from(JSON.stringify({ statuses: await listFacilityStatuses(database) })),
  );
  let entry: { body: Promise<Buffer<ArrayBuffer>>; expiresAtMs: number } | undefined;

  return {
    getResponseBody: () => {
      const nowMs = performance.now();
      if (!entry || nowMs >= entry.expiresAtMs) {
        entry = { body: loadResponseBody(), expiresAtMs: nowMs + MAX_AGE_MS };
      }
      return entry.body;
    },
    invalidate: () => {
      entry = undefined;
    },
  };
}
