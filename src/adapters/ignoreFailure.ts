/** For an optional effect, such as a vibration, that the device may not support. */
export function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}
