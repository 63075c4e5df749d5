import { Mutex } from 'async-mutex';

import type { PublishedNotice } from '@/types/api';
import { noticeSchema } from '@/validations/notices.schemas';

import type { StorageService } from './storage.service';

const KEY_PREFIX = 'notice:';
const BACKUP_KEY_PREFIX = 'noticeBackup:';

/** Stores each notice in its own row, because Android cannot read back a row of more than about 2 MB. */
export interface NoticeStorage {
  /** Omits each notice that has no readable, valid row. Never rejects. */
  readNotices(): Promise<PublishedNotice[]>;
  /** Writes the rows that `notices` lack. Resolves to whether none is missing now. */
  writeMissingNotices(notices: PublishedNotice[]): Promise<boolean>;
  removeNotices(noticeIds: string[]): Promise<void>;
  removeAllNotices(): Promise<void>;
}

export function getNoticeKey(noticeId: string): string {
  return `${KEY_PREFIX}${noticeId}`;
}

function listPossibleKeys(noticeId: string): string[] {
  return [getNoticeKey(noticeId), `${BACKUP_KEY_PREFIX}${noticeId}`];
}

/** A successor has a backup row, because its loss would make the superseded notice look current. */
function listRequiredKeys({ id, supersededNoticeId }: PublishedNotice): string[] {
  return supersededNoticeId === null ? [getNoticeKey(id)] : listPossibleKeys(id);
}

export function createNoticeStorage(storage: StorageService): NoticeStorage {
  const mutex = new Mutex();
  /** Notices are immutable, so a row that was read or written is never written again. */
  const validKeys = new Set<string>();

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX) || key.startsWith(BACKUP_KEY_PREFIX));
  }

  async function readRow(key: string): Promise<PublishedNotice> {
    const notice = noticeSchema.parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
    validKeys.add(key);
    return notice;
  }

  async function writeRow(key: string, notice: PublishedNotice): Promise<void> {
    await storage.setItem(key, JSON.stringify(notice));
    validKeys.add(key);
  }

  async function removeRows(keys: string[]): Promise<void> {
    keys.forEach((key) => validKeys.delete(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    readNotices: () =>
      mutex.runExclusive(async () => {
        const keys = await listKeys().catch(() => []);
        const results = await Promise.allSettled(keys.map(readRow));
        const notices = results.flatMap((result) =>
          result.status === 'fulfilled' ? [result.value] : [],
        );
        return [...new Map(notices.map((notice) => [notice.id, notice])).values()];
      }),

    writeMissingNotices: (notices) =>
      mutex.runExclusive(async () => {
        const writes = notices.flatMap((notice) =>
          listRequiredKeys(notice)
            .filter((key) => !validKeys.has(key))
            .map((key) => writeRow(key, notice)),
        );
        const results = await Promise.allSettled(writes);
        return results.every(({ status }) => status === 'fulfilled');
      }),

    removeNotices: (noticeIds) =>
      mutex.runExclusive(() => removeRows(noticeIds.flatMap(listPossibleKeys))),

    removeAllNotices: () => mutex.runExclusive(async () => removeRows(await listKeys())),
  };
}
