/** Errors after which the same request can succeed later, besides those marked `fatal`. */
const UNAVAILABLE_CODES = new Set([
  'ER_ACCESS_DENIED_ERROR',
  'ER_ACCESS_DENIED_NO_PASSWORD_ERROR',
  'ER_BAD_DB_ERROR',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  'ER_CON_COUNT_ERROR',
  'ER_DBACCESS_DENIED_ERROR',
  'ER_HOST_IS_BLOCKED',
  'ER_HOST_NOT_PRIVILEGED',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_NO_SUCH_TABLE',
  'ER_OPTION_PREVENTS_STATEMENT',
  // MySQL 8.4 answers an unknown user with a randomly chosen login plugin, even a disabled one.
  'ER_PLUGIN_IS_NOT_LOADED',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  'ER_TOO_MANY_USER_CONNECTIONS',
]);

const MISSING_SCHEMA_CODES = new Set(['ER_BAD_DB_ERROR', 'ER_NO_SUCH_TABLE']);

interface DriverError extends Error {
  code?: string;
  /** mysql2 sets this on every error that ends the connection. */
  fatal?: boolean;
}

/** Drizzle wraps the driver's error as `cause`. */
function getRootCause(error: unknown): DriverError | undefined {
  return error instanceof Error ? (getRootCause(error.cause) ?? error) : undefined;
}

/** Returns a code such as `ER_DUP_ENTRY`. */
export function getDatabaseErrorCode(error: unknown): string | undefined {
  return getRootCause(error)?.code;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  return cause?.fatal === true || UNAVAILABLE_CODES.has(cause?.code ?? '');
}

/** One line for the operator, without the password. */
export function describeDatabaseOutage(error: unknown, databaseUrl: string): string {
  const { username, host, pathname } = new URL(databaseUrl);
  const code = getDatabaseErrorCode(error) ?? 'PROTOCOL_CONNECTION_LOST';
  const advice = MISSING_SCHEMA_CODES.has(code)
    ? 'Run "npm run cli -- db migrate" first.'
    : 'Check that MySQL is running and that the user, password and grants are correct.';
  return `Cannot use the database at DATABASE_URL (mysql://${username}@${host}${pathname}): ${code}. ${advice}`;
}
