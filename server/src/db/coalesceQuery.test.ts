import { describe, expect, it, vi } from 'vitest';

import { coalesceQuery } from './coalesceQuery.js';

describe('coalesceQuery', () => {
  it('gives the callers that arrive during an execution one shared later execution', async () => {
    let finishFirstExecution!: (result: string) => void;
    const query = vi
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (finishFirstExecution = resolve)))
      .mockResolvedValueOnce('new');
    const runQuery = coalesceQuery(query);
    const earlyResult = runQuery();
    await expect.poll(() => query).toHaveBeenCalledOnce();

    const lateResults = [runQuery(), runQuery()];
    finishFirstExecution('old');

    expect(await Promise.all([earlyResult, ...lateResults])).toEqual(['old', 'new', 'new']);
  });

  it('runs again after a failure', async () => {
    const runQuery = coalesceQuery(
      vi.fn().mockRejectedValueOnce(new Error('outage')).mockResolvedValueOnce('ok'),
    );

    await expect(runQuery()).rejects.toThrow('outage');
    expect(await runQuery()).toBe('ok');
  });
});
