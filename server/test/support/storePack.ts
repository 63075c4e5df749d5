import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  ARCHIVE_FILE_NAME,
  CURRENT_PACK_FILE_NAME,
  getPackDirectory,
  VERSION_FILE_NAME,
} from '../../src/datapack/packStore.js';
import { buildWalkingGraph } from '../../src/routing/buildWalkingGraph.js';
import { createWay } from '../fixtures/walkingNetwork.js';

export const PACK_VERSION = '20270701-0123abcd';
const PACK_CONTENT = 'archive bytes';

/** Puts a minimal pack in service: no tiles, and one street that runs east from 35 N, 138 E. */
export async function storePack(dataDirectory: string) {
  const outputDirectory = getPackDirectory(dataDirectory, PACK_VERSION);
  const versionJson = JSON.stringify({
    version: PACK_VERSION,
    date: '2027-07-01T00:00:00.000Z',
    sizeBytes: PACK_CONTENT.length,
    sha256: '0'.repeat(64),
  });
  await mkdir(outputDirectory, { recursive: true });
  await buildWalkingGraph({ ways: [createWay('0,0 400,0')], hazardLayers: [], outputDirectory });
  await writeFile(join(outputDirectory, ARCHIVE_FILE_NAME), PACK_CONTENT);
  await writeFile(join(outputDirectory, VERSION_FILE_NAME), versionJson);
  await writeFile(join(dataDirectory, CURRENT_PACK_FILE_NAME), versionJson);
}
