import { fork } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { dirname } from 'node:path';

import type { ServerContext } from '../src/context.js';
import { findPublishedCity } from '../src/datapack/datapack.repository.js';
import { readCurrentPack } from '../src/datapack/packStore.js';
import { generateDemoCity } from './demo-city/generateDemoCity.js';
import type { DevelopmentCity } from './developmentCity.js';

const CLI_URL = new URL('../src/cli.ts', import.meta.url);

async function isPackCurrent(context: ServerContext, cityConfigPath: string): Promise<boolean> {
  const pack = await readCurrentPack(context.config.dataDirectory);
  const configStats = statSync(cityConfigPath, { throwIfNoEntry: false });
  if (!pack || !configStats || configStats.mtime > new Date(pack.date)) {
    return false;
  }
  return (await findPublishedCity(context.database)) !== undefined;
}

/** Builds the pack unless one is newer than city.json. */
export async function ensureDataPack(
  context: ServerContext,
  { config, cityConfigPath, isDemo }: DevelopmentCity,
): Promise<void> {
  if (await isPackCurrent(context, cityConfigPath)) {
    return;
  }
  if (isDemo) {
    console.log('Generating the demo city');
    await generateDemoCity({ outputDirectory: dirname(cityConfigPath) });
  }
  // A child process, because GDAL never releases the memory of a build.
  const builder = fork(CLI_URL, ['datapack', 'build', cityConfigPath], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: config.databaseUrl, DATA_DIRECTORY: config.dataDirectory },
  });
  await once(builder, 'exit');
  if (builder.exitCode !== 0) {
    throw new Error(`datapack build failed for ${cityConfigPath}`);
  }
}
