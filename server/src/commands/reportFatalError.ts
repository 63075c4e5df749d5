/** Prints one message, or the whole error with LOG_LEVEL=debug, and sets a non-zero exit code. */
export function reportFatalError(error: unknown): void {
  const isDebugging = process.env.LOG_LEVEL === 'debug';
  console.error(error instanceof Error && !isDebugging ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
