import { describe, expect, it, vi } from 'vitest';

import { createQueryCache } from './queryCache.js';

describe('createQueryCache', () => {
  it('runs one query for concurrent and later callers with the same key', async () => {
    const getCached = createQueryCache(1024);
    const query = vi.fn().mockResolvedValue(['row']);

    await Promise.all([getCached('key', query), getCached('key', query)]);
    await getCached('key', query);

    expect(query).toHaveBeenCalledOnce();
  });

  it('does not store a failure', async () => {
    const getCached = createQueryCache(1024);

    await expect(getCached('key', () => Promise.reject(new Error('outage')))).rejects.toThrow(
      'outage',
    );
    expect(await getCached('key', async () => ['row'])).toEqual(['row']);
  });

  it('returns a value that is too large to store', async () => {
    const getCached = createQueryCache(1024, () => 2048);

    expect(await getCached('key', async () => ['row'])).toEqual(['row']);
  });

  it('answers every caller when pending entries are evicted', async () => {
    const getCached = createQueryCache(1024);
    const rows = Array.from({ length: 2000 }, (_, index) => [index]);

    const results = await Promise.all(rows.map((row) => getCached(String(row), async () => row)));

    expect(results).toEqual(rows);
  });
});
