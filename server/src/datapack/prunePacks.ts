import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { subtractDays } from '../time.js';
import {
  ignoreMissingFile,
  PACKS_DIRECTORY_NAME,
  readCurrentPack,
  readPack,
  STAGING_DIRECTORY_NAME,
} from './packStore.js';

/** Phones that have not updated yet still request base-map tiles by their own version. */
const REPLACED_PACK_RETENTION_DAYS = 30;
const ABANDONED_BUILD_RETENTION_DAYS = 1;

async function listNames(directory: string): Promise<string[]> {
  return (await readdir(directory).catch(ignoreMissingFile)) ?? [];
}

async function listReplacedPackDirectories(dataDirectory: string, cutoff: Date): Promise<string[]> {
  const versions = await listNames(path.join(dataDirectory, PACKS_DIRECTORY_NAME));
  const packs = (await Promise.all(versions.map((version) => readPack(dataDirectory, version))))
    .filter((pack) => pack !== undefined)
    .filter(({ date }) => new Date(date) < cutoff)
    .sort((first, second) => first.date.localeCompare(second.date));
  const currentPack = await readCurrentPack(dataDirectory);
  // The last pack built before the cutoff was still in service at the cutoff.
  return packs
    .slice(0, -1)
    .filter(({ version }) => version !== currentPack?.version)
    .map(({ directory }) => directory);
}

async function listAbandonedBuildDirectories(
  dataDirectory: string,
  cutoff: Date,
): Promise<string[]> {
  const stagingRoot = path.join(dataDirectory, STAGING_DIRECTORY_NAME);
  const directories: string[] = [];
  for (const name of await listNames(stagingRoot)) {
    const directory = path.join(stagingRoot, name);
    const stats = await stat(directory).catch(ignoreMissingFile);
    if (stats && stats.mtime < cutoff) directories.push(directory);
  }
  return directories;
}

/** Deletes long-replaced packs and the files of killed builds. Returns how many it deleted. */
export async function prunePacks(dataDirectory: string, now: Date): Promise<number> {
  const packCutoff = subtractDays(now, REPLACED_PACK_RETENTION_DAYS);
  const buildCutoff = subtractDays(now, ABANDONED_BUILD_RETENTION_DAYS);
  const directories = [
    ...(await listReplacedPackDirectories(dataDirectory, packCutoff)),
    ...(await listAbandonedBuildDirectories(dataDirectory, buildCutoff)),
  ];
  for (const directory of directories) await rm(directory, { recursive: true, force: true });
  return directories.length;
}
