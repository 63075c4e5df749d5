import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { resolveUserPath } from '../src/commands/userFiles.js';
import { loadConfig, type Config } from '../src/config.js';

const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

export interface DevelopmentCity {
  config: Config;
  cityConfigPath: string;
  isDemo: boolean;
}

function getCityKey(cityConfigPath: string): string {
  if (!existsSync(cityConfigPath)) {
    throw new Error(`CITY_CONFIG names a file that does not exist: ${cityConfigPath}`);
  }
  return `city_${createHash('sha256').update(cityConfigPath).digest('hex').slice(0, 8)}`;
}

/**
 * Appends the city's key to the database name and to DATA_DIRECTORY. Cities therefore never mix,
 * and the test token never enters the database that `npm start` uses with the same variables.
 */
export function resolveDevelopmentCity(environment: NodeJS.ProcessEnv): DevelopmentCity {
  const realCityPath = environment.CITY_CONFIG
    ? resolveUserPath(environment.CITY_CONFIG)
    : undefined;
  const cityKey = realCityPath ? getCityKey(realCityPath) : 'demo';

  const baseConfig = loadConfig({
    ...environment,
    NODE_ENV: 'development',
    DATA_DIRECTORY: environment.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY,
  });
  const databaseUrl = new URL(baseConfig.databaseUrl);
  databaseUrl.pathname += `_${cityKey}`;
  const dataDirectory = join(baseConfig.dataDirectory, cityKey);

  return {
    config: { ...baseConfig, databaseUrl: databaseUrl.href, dataDirectory },
    cityConfigPath: realCityPath ?? join(dataDirectory, 'source', 'city.json'),
    isDemo: realCityPath === undefined,
  };
}
