import { loadConfig, type Config } from '../config.js';
import { closeContext, createContext, type ServerContext } from '../context.js';
import { describeDatabaseOutage, isDatabaseUnavailable } from '../db/databaseErrors.js';

/** Opens a context for the duration of `action`, and reports a database outage in one line. */
export async function runWithContext<Result>(
  action: (context: ServerContext) => Promise<Result>,
  config: Config = loadConfig(),
): Promise<Result> {
  const context = createContext(config);
  try {
    return await action(context);
  } catch (error) {
    throw isDatabaseUnavailable(error)
      ? new Error(describeDatabaseOutage(error, config.databaseUrl))
      : error;
  } finally {
    await closeContext(context);
  }
}
