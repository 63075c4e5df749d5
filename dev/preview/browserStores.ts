import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '../fakes/keyValueStore';
import { FILE_DATABASE_NAME, STORAGE_KEY_PREFIX } from './previewConstants';

export function createIndexedDbFileStore(): KeyValueStore<Uint8Array> {
  const store = createStore(FILE_DATABASE_NAME, 'files');
  return {
    getValue: (path) => get<Uint8Array>(path, store),
    setValue: (path, bytes) => set(path, bytes, store),
    listKeys: () => keys<string>(store),
    deleteKeys: (paths) => delMany([...paths], store),
  };
}

export const localStorageRowStore: KeyValueStore<string> = {
  getValue: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key) ?? undefined,
  setValue: async (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  listKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => key.slice(STORAGE_KEY_PREFIX.length)),
  deleteKeys: async (rowKeys) =>
    rowKeys.forEach((key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key)),
};
