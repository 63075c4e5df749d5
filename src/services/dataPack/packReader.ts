import { createFacilityIndex } from '@/domain/facilities/facilityIndex';
import { createHazardReader } from '@/domain/hazards/hazardReader';
import type { DataPackManifest, Facility, Fault } from '@/types/api';
import type { DataPack } from '@/types/dataPack';

import type { FileService } from '../file.service';
import {
  FACILITIES_FILE,
  FAULTS_FILE,
  getPackDirectory,
  INSTALLATION_FILE,
  type InstallationRecord,
  MANIFEST_FILE,
  PACKS_DIRECTORY,
} from './packLayout';

type PackFiles = Pick<FileService, 'readBytes' | 'readText'>;

/** The files were validated at installation; doing so again would multiply the launch time. */
async function readPackJson<Data>(files: PackFiles, version: string, name: string): Promise<Data> {
  return JSON.parse(await files.readText(`${getPackDirectory(version)}/${name}`)) as Data;
}

export function readInstallationRecord(
  files: PackFiles,
  version: string,
): Promise<InstallationRecord> {
  return readPackJson(files, version, INSTALLATION_FILE);
}

export async function readDataPack(files: PackFiles, version: string): Promise<DataPack> {
  const directoryPath = getPackDirectory(version);
  const [{ sizeBytes, downloadedAt }, manifest, facilities, faults] = await Promise.all([
    readInstallationRecord(files, version),
    readPackJson<DataPackManifest>(files, version, MANIFEST_FILE),
    readPackJson<Facility[]>(files, version, FACILITIES_FILE),
    readPackJson<Fault[]>(files, version, FAULTS_FILE),
  ]);

  return {
    directoryPath,
    sizeBytes,
    manifest,
    facilityIndex: createFacilityIndex(facilities),
    hazardLayers: manifest.layers.map(({ id, legend }) => ({
      id,
      version,
      tileSource: `${directoryPath}/tiles/${id}`,
      legend,
      downloadedAt,
    })),
    hazardReader: createHazardReader({
      manifest,
      faults,
      readTile: (x, y) => files.readBytes(`${directoryPath}/hazards/${x}/${y}.mvt`),
    }),
  };
}

/** The most recently installed version whose directory is complete, or null. */
export async function findLatestInstalledVersion(files: FileService): Promise<string | null> {
  let latest: { version: string; downloadedAt: string } | null = null;
  for (const version of await files.listDirectory(PACKS_DIRECTORY)) {
    const fileNames = await files.listDirectory(getPackDirectory(version));
    if (!fileNames.includes(INSTALLATION_FILE)) continue;
    const record = await readInstallationRecord(files, version);
    if (latest === null || record.downloadedAt > latest.downloadedAt) {
      latest = { version, downloadedAt: record.downloadedAt };
    }
  }
  return latest?.version ?? null;
}
