import type { ServerContext } from '../context.js';
import { coalesceQuery } from '../db/coalesceQuery.js';
import {
  getLogHead,
  isPositionInLog,
  listLogEntriesAfter,
  type LogEntry,
} from '../notices/noticeLog.repository.js';

/** Bounds the delay of a notice that another replica or the CLI published. */
const POLL_INTERVAL_MS = 100;
const BATCH_SIZE = 50;

interface LogListener {
  /** Receives the entries in sequence order. After a rejection, it receives the same ones again. */
  onEntries: (entries: LogEntry[]) => Promise<void>;
  /** The log no longer holds the reader's position: the database was restored from a backup. */
  onReset: () => void;
}

export interface LogReader {
  /** Reads the entries committed so far, then stops. */
  stop: () => Promise<void>;
}

/** Follows the notice log from its current head, and resumes by itself after an outage. */
export async function startLogReader(
  { database, events, logger }: ServerContext,
  { onEntries, onReset }: LogListener,
): Promise<LogReader> {
  let position = await getLogHead(database);
  let isFailing = false;

  async function resetPosition(): Promise<void> {
    const head = await getLogHead(database);
    // An unchanged head means that its row was deleted and nothing was published since.
    if (head.nonce !== position.nonce) {
      position = head;
      logger.warn('The notice log was replaced; reading from its head');
      onReset();
    }
  }

  async function readBatch(): Promise<{ hasMore: boolean }> {
    const [entries, isPositionValid] = await Promise.all([
      listLogEntriesAfter(database, position, BATCH_SIZE),
      isPositionInLog(database, position),
    ]);
    if (!isPositionValid) {
      await resetPosition();
      return { hasMore: false };
    }
    await onEntries(entries);
    position = entries.at(-1) ?? position;
    return { hasMore: entries.length === BATCH_SIZE };
  }

  const readNewEntries = coalesceQuery(async () => {
    try {
      let hasMore = true;
      while (hasMore) {
        ({ hasMore } = await readBatch());
      }
      if (isFailing) {
        logger.info('The notice log is readable again');
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) {
        logger.error({ err: error }, 'Cannot read the notice log; retrying');
      }
      isFailing = true;
    }
  });

  const scheduleRead = (): void => void readNewEntries();
  const pollTimer = setInterval(scheduleRead, POLL_INTERVAL_MS);
  events.on('noticesCommitted', scheduleRead);

  return {
    stop: () => {
      clearInterval(pollTimer);
      events.off('noticesCommitted', scheduleRead);
      return readNewEntries();
    },
  };
}
