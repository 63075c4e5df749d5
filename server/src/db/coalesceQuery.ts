/**
 * Shares one execution of `query` among concurrent callers, with at most one in flight.
 * A caller never joins an execution that has already started, so its result reflects every commit
 * made before the call.
 */
export function coalesceQuery<Result>(query: () => Promise<Result>): () => Promise<Result> {
  let previousExecution: Promise<unknown> = Promise.resolve();
  let pendingExecution: Promise<Result> | undefined;

  function startExecution(): Promise<Result> {
    pendingExecution = undefined;
    return query();
  }

  return () => {
    if (!pendingExecution) {
      pendingExecution = previousExecution.then(startExecution, startExecution);
      previousExecution = pendingExecution;
    }
    return pendingExecution;
  };
}
