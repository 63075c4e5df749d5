import { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import type { Config } from './config.js';
import { closeDatabase, createDatabase, type Database } from './db/database.js';
import { createLogger } from './logger.js';

/** In-process signals that only shorten latency: other replicas learn the same from MySQL. */
interface ServerEvents {
  noticesCommitted: [];
  pushTokenDeleted: [tokenId: number];
}

export interface ServerContext {
  config: Config;
  /** The pool for publishing, delivery and coalesced queries. */
  database: Database;
  /** The pool for queries made once per app request, so that a surge cannot delay publishing. */
  residentDatabase: Database;
  logger: Logger;
  events: EventEmitter<ServerEvents>;
  getNow: () => Date;
}

/** Opens no connection: the pools connect at their first query. */
export function createContext(
  config: Config,
  overrides: Partial<Pick<ServerContext, 'logger' | 'getNow'>> = {},
): ServerContext {
  return {
    config,
    database: createDatabase(config),
    residentDatabase: createDatabase(config),
    logger: overrides.logger ?? createLogger(config.logLevel),
    events: new EventEmitter(),
    getNow: overrides.getNow ?? (() => new Date()),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await Promise.all([closeDatabase(context.database), closeDatabase(context.residentDatabase)]);
}
