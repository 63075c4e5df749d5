/** Resolves after every promise callback that is already queued. It needs real timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
