import type { StorageService } from '@/services/storage.service';

import { createFaultInjector, type FaultControls } from './faultInjector';
import { createMemoryStore, type KeyValueStore } from './keyValueStore';

const BYTES_PER_MB = 1024 * 1024;
/** Android's cursor window. A larger row is written, but cannot be read back. */
const MAX_ROW_BYTES = 2 * BYTES_PER_MB;
/** The database size that app.config.ts sets for Android. */
const MAX_TOTAL_BYTES = 50 * BYTES_PER_MB;

export type FakeStorage = StorageService & FaultControls;

/** AsyncStorage with Android's size limits. */
export function createFakeStorage(rows: KeyValueStore<string> = createMemoryStore()): FakeStorage {
  const { controls, applyFaults } = createFaultInjector();
  const rowSizes = new Map<string, number>();
  let totalBytes = 0;

  function resizeRow(key: string, rowBytes: number): void {
    const newTotalBytes = totalBytes - (rowSizes.get(key) ?? 0) + rowBytes;
    if (newTotalBytes > MAX_TOTAL_BYTES) {
      throw new Error(`database is full: writing "${key}" exceeds ${MAX_TOTAL_BYTES} bytes`);
    }
    totalBytes = newTotalBytes;
    rowSizes.set(key, rowBytes);
  }

  return {
    ...controls,

    async getItem(key) {
      await applyFaults('read', key);
      if ((rowSizes.get(key) ?? 0) > MAX_ROW_BYTES) {
        throw new Error(`row "${key}" exceeds the cursor window of ${MAX_ROW_BYTES} bytes`);
      }
      return (await rows.getValue(key)) ?? null;
    },

    async setItem(key, value) {
      await applyFaults('write', key);
      resizeRow(key, new TextEncoder().encode(value).length);
      await rows.setValue(key, value);
    },

    getAllKeys: () => rows.listKeys(),

    async multiRemove(keys) {
      await Promise.all(keys.map((key) => applyFaults('write', key)));
      keys.forEach((key) => resizeRow(key, 0));
      await rows.deleteKeys(keys);
    },
  };
}
