// Starts the development server on an empty database and data directory of its own.
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { resolveDevelopmentCity } from '../../dev/developmentCity.js';
import { reportFatalError } from '../../src/commands/reportFatalError.js';
import { runWithContext } from '../../src/commands/runWithContext.js';
import { dropTestDatabase, generateTestDatabaseUrl } from './testDatabase.js';

try {
  const databaseUrl = new URL(generateTestDatabaseUrl());
  // A fixed name, so that each run replaces the database of the previous one.
  databaseUrl.pathname = '/shirube_e2e';
  process.env.DATABASE_URL = databaseUrl.href;
  process.env.DATA_DIRECTORY = fileURLToPath(new URL('../../.data/e2e', import.meta.url));
  delete process.env.CITY_CONFIG;

  const { config } = resolveDevelopmentCity(process.env);
  await runWithContext(() => dropTestDatabase(config.databaseUrl), config);
  await rm(config.dataDirectory, { recursive: true, force: true });
  await import('../../dev/main.js');
} catch (error) {
  reportFatalError(error);
}
