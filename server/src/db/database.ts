import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type ConnectionOptions, type Pool } from 'mysql2';

import type { Config } from '../config.js';
import { isDatabaseUnavailable } from './databaseErrors.js';
import { createSocketFactory } from './socketFactory.js';

const CONNECTIONS_PER_POOL = 10;

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For a repository function that works both inside and outside a transaction. */
export type QueryExecutor = Database | Transaction;
export type DatabaseConfig = Pick<Config, 'databaseUrl' | 'databaseTimeoutMs'>;

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4',
    // Without TLS, a user's first password login after each start of MySQL 8 needs the server's
    // RSA key. Across a network the key could be substituted to read the password.
    allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(new URL(databaseUrl).hostname),
  };
}

export function createDatabase({ databaseUrl, databaseTimeoutMs }: DatabaseConfig): Database {
  const pool = createPool({
    ...getConnectionOptions(databaseUrl),
    connectionLimit: CONNECTIONS_PER_POOL,
    // The socket's inactivity timeout also covers the handshake.
    connectTimeout: 0,
    stream: createSocketFactory(databaseTimeoutMs),
  });
  // By default, MySQL holds the locks of a replica that lost its network for 8 hours.
  const waitTimeoutS = Math.ceil((2 * databaseTimeoutMs) / 1000);
  pool.on('connection', (connection) => {
    connection.query('SET SESSION wait_timeout = ?', [waitTimeoutS], (error) => {
      if (error) {
        connection.destroy();
      }
    });
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  try {
    await database.$client.promise().end();
  } catch (error) {
    // A connection that fails while closing is closed all the same.
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
  }
}
