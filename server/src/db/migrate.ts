import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/mysql2/migrator';

import { initializeNoticeLog } from '../notices/noticeLog.repository.js';
import { closeDatabase, createDatabase, type DatabaseConfig } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function createSchemaIfAbsent(config: DatabaseConfig): Promise<void> {
  const serverUrl = new URL(config.databaseUrl);
  const schemaName = sql.identifier(decodeURIComponent(serverUrl.pathname.slice(1)));
  serverUrl.pathname = '';
  const server = createDatabase({ ...config, databaseUrl: serverUrl.href });
  try {
    await server.execute(sql`CREATE DATABASE IF NOT EXISTS ${schemaName} CHARACTER SET utf8mb4`);
    // A database that the operator created can default to latin1, which cannot store Japanese.
    await server.execute(sql`ALTER DATABASE ${schemaName} CHARACTER SET utf8mb4`);
  } finally {
    await closeDatabase(server);
  }
}

/** Creates the database if it is absent and applies the pending migrations. */
export async function migrateDatabase(config: DatabaseConfig): Promise<void> {
  await createSchemaIfAbsent(config);
  const database = createDatabase(config);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await initializeNoticeLog(database);
  } finally {
    await closeDatabase(database);
  }
}
