import { readFileSync } from 'node:fs';
import path from 'node:path';

import { downloadDataPackNow } from '@/redux/thunks/dataPackThunks';
import type { DataPack } from '@/types/dataPack';

import { createTestStore } from '../createTestStore';
import type { TestPack } from '../factories';

/** The server's real-data run builds each city into a data directory here. */
const BUILD_DIRECTORY = path.resolve(__dirname, '../../server/.data/real-data');

function readJson(...pathSegments: string[]) {
  return JSON.parse(readFileSync(path.resolve(...pathSegments), 'utf8'));
}

export function readRealData(relativePath: string) {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('REAL_DATA_DIRECTORY is not set');
  return readJson(directory, relativePath);
}

/** Serves the built pack of `cityName`, and installs it with the app's own code. */
export async function installRealPack(cityName: string): Promise<DataPack> {
  const { version } = readJson(BUILD_DIRECTORY, cityName, 'current.json');
  const packDirectory = path.join(BUILD_DIRECTORY, cityName, 'packs', version);
  const archive = new Uint8Array(readFileSync(path.join(packDirectory, 'pack.zip')));
  const pack = { archive, versionInfo: readJson(packDirectory, 'version.json') } as TestPack;
  const { store, services } = await createTestStore({ isPackInstalled: false, backend: { pack } });

  await store.dispatch(downloadDataPackNow());

  const loadedPack = services.dataPack.getLoadedPack();
  if (loadedPack) return loadedPack;
  throw new Error(`installation of ${cityName} failed: ${store.getState().dataPack.failure}`);
}
