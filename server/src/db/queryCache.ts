import { LRUCache } from 'lru-cache';

/** The approximate cost of an entry besides its key and its value's contents. */
const ENTRY_OVERHEAD_BYTES = 256;

export type QueryCache<Value> = (key: string, query: () => Promise<Value>) => Promise<Value>;

/**
 * Memoises queries whose result is fully determined by `key`. Concurrent callers share one
 * execution, and a failure is not stored.
 */
export function createQueryCache<Value extends object>(
  maxSizeBytes: number,
  getSizeBytes: (value: Value) => number = () => 0,
): QueryCache<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    maxSize: maxSizeBytes,
    sizeCalculation: (value, key) => ENTRY_OVERHEAD_BYTES + key.length + getSizeBytes(value),
    fetchMethod: (_key, _staleValue, { context: query }) => query(),
    // Otherwise, evicting a pending entry rejects its callers.
    ignoreFetchAbort: true,
  });
  return (key, query) => cache.forceFetch(key, { context: query });
}
