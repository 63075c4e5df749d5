import { createHash } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../context.js';
import { findPackVersion, insertPack } from '../datapack/datapack.repository.js';
import type { DataPackVersion } from '../datapack/datapack.schemas.js';
import {
  ARCHIVE_FILE_NAME,
  CURRENT_PACK_FILE_NAME,
  getPackDirectory,
  VERSION_FILE_NAME,
  type StoredPack,
} from '../datapack/packStore.js';
import { replaceFacilities } from '../facilities/facilities.repository.js';
import type { Facility } from '../facilities/facilities.schemas.js';
import type { CityConfig } from './cityConfig.js';

export interface PackBuild {
  config: CityConfig;
  sequence: number;
  version: string;
  date: Date;
  stagingDirectory: string;
}

async function writePackFiles(
  { version, date, stagingDirectory }: PackBuild,
  archive: Uint8Array,
): Promise<DataPackVersion> {
  const sha256 = createHash('sha256').update(archive).digest('hex');
  const packVersion = { version, sizeBytes: archive.length, date: date.toISOString(), sha256 };
  await writeFile(path.join(stagingDirectory, ARCHIVE_FILE_NAME), archive, { flush: true });
  // The pointer is written now, so that only a rename remains after the commit.
  for (const fileName of [VERSION_FILE_NAME, CURRENT_PACK_FILE_NAME]) {
    await writeFile(path.join(stagingDirectory, fileName), JSON.stringify(packVersion), {
      flush: true,
    });
  }
  return packVersion;
}

function commitPack(
  { database, getNow }: ServerContext,
  { config, sequence, version }: PackBuild,
  facilities: Facility[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const isInserted = await insertPack(transaction, {
      sequence,
      version,
      cityName: config.name,
      jmaAreaCodes: config.jmaAreaCodes,
      publishedAt: getNow(),
    });
    if (!isInserted) {
      throw new Error(
        `Another build published a data pack while version ${version} was being built. ` +
          'That pack stays in service; build again to replace it.',
      );
    }
    await replaceFacilities(transaction, facilities);
  });
}

/** Puts a staged pack and its facilities in service. A failure before the commit changes nothing. */
export async function publishPack(
  context: ServerContext,
  build: PackBuild,
  archive: Uint8Array,
  facilities: Facility[],
): Promise<StoredPack> {
  const { dataDirectory } = context.config;
  const packVersion = await writePackFiles(build, archive);
  const directory = getPackDirectory(dataDirectory, build.version);
  await mkdir(path.dirname(directory), { recursive: true });
  await rename(build.stagingDirectory, directory);
  try {
    await commitPack(context, build, facilities);
  } catch (error) {
    // A commit can succeed and lose only its reply.
    const storedVersion = await findPackVersion(context.database, build.sequence).catch(
      () => undefined,
    );
    if (storedVersion !== build.version) {
      await rm(directory, { recursive: true, force: true });
      throw error;
    }
  }
  await rename(
    path.join(directory, CURRENT_PACK_FILE_NAME),
    path.join(dataDirectory, CURRENT_PACK_FILE_NAME),
  );
  return { ...packVersion, directory };
}
