import { Mutex } from 'async-mutex';

import type { PublishedNotice } from '@/types/api';
import { noticeSchema } from '@/validations/notices.schemas';

import type { StorageService } from './storage.service';

const KEY_PREFIX = 'notice:';

/** Stores one row per notice, because Android cannot read back a row of more than about 2 MB. */
export interface NoticeStorage {
  /** Omits each row that cannot be read or is invalid. Never rejects. */
  readNotices(): Promise<PublishedNotice[]>;
  /** Writes the notices that have no row yet. Resolves to whether all of them now have one. */
  writeMissingNotices(notices: PublishedNotice[]): Promise<boolean>;
  removeNotices(noticeIds: string[]): Promise<void>;
  removeAllNotices(): Promise<void>;
}

export function getNoticeKey(noticeId: string): string {
  return `${KEY_PREFIX}${noticeId}`;
}

export function createNoticeStorage(storage: StorageService): NoticeStorage {
  const mutex = new Mutex();
  /** Notices are immutable, so a row that was read or written is never written again. */
  const validKeys = new Set<string>();

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readRow(key: string): Promise<PublishedNotice> {
    const notice = noticeSchema.parse(JSON.parse((await storage.getItem(key)) ?? 'null'));
    validKeys.add(key);
    return notice;
  }

  async function writeRow(notice: PublishedNotice): Promise<void> {
    const key = getNoticeKey(notice.id);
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
        return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
      }),

    writeMissingNotices: (notices) =>
      mutex.runExclusive(async () => {
        const missingNotices = notices.filter(({ id }) => !validKeys.has(getNoticeKey(id)));
        const results = await Promise.allSettled(missingNotices.map(writeRow));
        return results.every(({ status }) => status === 'fulfilled');
      }),

    removeNotices: (noticeIds) => mutex.runExclusive(() => removeRows(noticeIds.map(getNoticeKey))),

    removeAllNotices: () => mutex.runExclusive(async () => removeRows(await listKeys())),
  };
}
