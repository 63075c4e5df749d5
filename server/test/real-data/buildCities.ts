import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { TestProject } from 'vitest/node';

import { runCli } from '../support/processes.js';
import { createTestDatabase, dropTestDatabase } from '../support/testDatabase.js';
import type { CityName } from './builtCities.js';
import { REAL_DATA_DIRECTORY } from './realDataDirectory.js';

/** Kept after the run: the app's real-data tests and the benchmarks read the packs here. */
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.data/real-data', import.meta.url));

const databaseUrls: string[] = [];

async function buildCity(project: TestProject, cityName: CityName) {
  const dataDirectory = path.join(OUTPUT_DIRECTORY, cityName);
  await rm(dataDirectory, { recursive: true, force: true });
  const databaseUrl = await createTestDatabase();
  databaseUrls.push(databaseUrl);

  console.log(`Building ${cityName} into ${dataDirectory}`);
  const { exitCode, stderr } = await runCli(
    ['datapack', 'build', path.join(REAL_DATA_DIRECTORY, cityName, 'city.json')],
    { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory },
  );
  if (exitCode !== 0) throw new Error(`The ${cityName} build exited with ${exitCode}: ${stderr}`);
  project.provide(cityName, { dataDirectory, databaseUrl });
}

export async function setup(project: TestProject) {
  await Promise.all([buildCity(project, 'yaizu'), buildCity(project, 'hino')]);
}

export async function teardown() {
  await Promise.all(databaseUrls.map(dropTestDatabase));
}
