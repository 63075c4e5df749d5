import { randomBytes } from 'node:crypto';

import { createConnection } from 'mysql2/promise';

import { loadConfig } from '../../src/config.js';
import { getConnectionOptions } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

const MIGRATION_TIMEOUT_MS = 120_000;

/** The URL of a database that does not exist yet, on the server at DATABASE_URL. */
export function generateTestDatabaseUrl() {
  const url = new URL(
    loadConfig({ NODE_ENV: 'test', DATABASE_URL: process.env.DATABASE_URL }).databaseUrl,
  );
  url.pathname = `/shirube_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Creates a migrated database with a unique name and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await migrateDatabase({ databaseUrl, databaseTimeoutMs: MIGRATION_TIMEOUT_MS });
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string) {
  const serverUrl = new URL(databaseUrl);
  const databaseName = serverUrl.pathname.slice(1);
  serverUrl.pathname = '';
  const connection = await createConnection(getConnectionOptions(serverUrl.href));
  await connection.query('DROP DATABASE IF EXISTS ??', [databaseName]);
  await connection.end();
}

/** Restores the freshly migrated state. */
export async function resetTestDatabase(databaseUrl: string) {
  const connection = await createConnection(getConnectionOptions(databaseUrl));
  const [rows] = await connection.query({ sql: 'SHOW TABLES', rowsAsArray: true });
  await connection.query('SET foreign_key_checks = 0');
  await connection.beginTransaction();
  for (const tableName of (rows as string[][]).flat()) {
    if (tableName !== '__drizzle_migrations') {
      await connection.query('DELETE FROM ??', [tableName]);
    }
  }
  await connection.commit();
  await connection.end();
  await migrateDatabase({ databaseUrl, databaseTimeoutMs: MIGRATION_TIMEOUT_MS });
}
