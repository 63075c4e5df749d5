/** A file that cannot be read as the expected table. The message names the cause. */
export class TableError extends Error {
  override readonly name = 'TableError';
}
