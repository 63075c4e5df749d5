import type { ServerContext } from '../context.js';
import { prunePacks } from '../datapack/prunePacks.js';
import { deleteOldNotices } from '../notices/notices.repository.js';
import { deleteUnusedPushTokens } from '../push/pushTokens.repository.js';
import { HOUR_MS, MINUTE_MS, subtractDays } from '../time.js';

/** Longer than the app's 90 days, so that a phone unused since last season still gets a lift. */
const NOTICE_RETENTION_DAYS = 400;
const PUSH_TOKEN_RETENTION_DAYS = 180;
/** Short statements hold their locks briefly. */
const DELETE_BATCH_SIZE = 1000;
/** Keeps the first run out of the surge of reconnections that follows a restart. */
const INITIAL_DELAY_MS = MINUTE_MS;
const INTERVAL_MS = 6 * HOUR_MS;

interface PrunedCounts {
  noticeCount: number;
  pushTokenCount: number;
  packCount: number;
}

async function deleteInBatches(deleteBatch: (limit: number) => Promise<number>): Promise<number> {
  let totalCount = 0;
  let batchCount: number;
  do {
    batchCount = await deleteBatch(DELETE_BATCH_SIZE);
    totalCount += batchCount;
  } while (batchCount === DELETE_BATCH_SIZE);
  return totalCount;
}

/** Idempotent, so every replica runs it. An active evacuation notice is never deleted. */
export async function pruneOldData({
  config,
  database,
  getNow,
}: ServerContext): Promise<PrunedCounts> {
  const now = getNow();
  const issuedBefore = subtractDays(now, NOTICE_RETENTION_DAYS);
  const usedBefore = subtractDays(now, PUSH_TOKEN_RETENTION_DAYS);
  return {
    noticeCount: await deleteInBatches((limit) =>
      deleteOldNotices(database, { issuedBefore, now, limit }),
    ),
    pushTokenCount: await deleteInBatches((limit) =>
      deleteUnusedPushTokens(database, { usedBefore, limit }),
    ),
    packCount: await prunePacks(config.dataDirectory, now),
  };
}

/** Prunes periodically. Returns a function that cancels the schedule. */
export function schedulePruning(context: ServerContext): () => void {
  function runPruning(): void {
    pruneOldData(context).then(
      (counts) => context.logger.info(counts, 'Pruned old data'),
      (error: unknown) => context.logger.error({ err: error }, 'Cannot prune old data'),
    );
  }
  const initialTimer = setTimeout(runPruning, INITIAL_DELAY_MS);
  const intervalTimer = setInterval(runPruning, INTERVAL_MS);
  return () => {
    clearTimeout(initialTimer);
    clearInterval(intervalTimer);
  };
}
