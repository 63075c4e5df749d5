import { strToU8 } from 'fflate';

import type { DataPackVersion } from '@/types/api';
import type { InstallProgress } from '@/types/dataPack';

import type { ContentService } from '../content.service';
import type { FileService } from '../file.service';
import { readArchiveEntries, writeEntries, type WriteOptions } from './archive';
import { downloadArchive } from './archiveDownload';
import { DataPackError } from './errors';
import {
  BASE_TILES_DIRECTORY,
  getPackDirectory,
  INSTALLATION_FILE,
  type InstallationRecord,
} from './packLayout';
import { readInstallationRecord } from './packReader';
import { validatePackEntries } from './packValidation';

/** The archive is deleted before unpacking, but each small tile occupies a whole disk block. */
const REQUIRED_SPACE_FACTOR = 2;

export interface InstallerServices {
  content: Pick<ContentService, 'getDataPackUrl' | 'getMeshTilesUrl'>;
  files: FileService;
}

async function checkFreeSpace(files: FileService, release: DataPackVersion): Promise<void> {
  const requiredBytes = release.sizeBytes * REQUIRED_SPACE_FACTOR;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new DataPackError(
      'storage',
      `data pack version ${release.version} needs ${requiredBytes} bytes; ${freeBytes} are free`,
    );
  }
}

async function verifyDigest(
  files: FileService,
  archive: Uint8Array,
  { version, sha256 }: DataPackVersion,
): Promise<void> {
  const digest = await files.computeSha256(archive);
  if (digest !== sha256) {
    throw new DataPackError(
      'corrupt',
      `sha256 mismatch for data pack version ${version}: expected ${sha256}, received ${digest}`,
    );
  }
}

/** Validates `archive` and writes it to the directory of `version`. */
export async function unpackDataPack(
  files: FileService,
  archive: Uint8Array,
  version: string,
  options: WriteOptions = {},
): Promise<void> {
  const entries = readArchiveEntries(archive);
  validatePackEntries(entries, version);
  // Reusing the record of an installed version leaves its file unchanged.
  const record: InstallationRecord = await readInstallationRecord(files, version).catch(() => ({
    sizeBytes: archive.length,
    downloadedAt: new Date().toISOString(),
  }));
  entries.set(INSTALLATION_FILE, strToU8(JSON.stringify(record)));

  const directoryPath = getPackDirectory(version);
  // A repair writes to the pack in use, which must outlive a failed attempt.
  const isRepair = (await files.listDirectory(directoryPath)).includes(INSTALLATION_FILE);
  try {
    await writeEntries(files, directoryPath, entries, options);
  } catch (error) {
    if (!isRepair) await files.deletePath(directoryPath);
    throw error;
  }
}

/** Changes no other version's directory, whether it succeeds or fails. */
export async function downloadDataPack(
  { content, files }: InstallerServices,
  release: DataPackVersion,
  signal: AbortSignal,
  onProgress: (progress: InstallProgress) => void,
): Promise<void> {
  function reportProgress(stage: InstallProgress['stage'], fraction: number): void {
    onProgress({ stage, percent: Math.min(100, Math.floor(fraction * 100)) });
  }

  await checkFreeSpace(files, release);
  const archive = await downloadArchive(files, {
    url: content.getDataPackUrl(release.version),
    signal,
    onProgress: (receivedBytes) => reportProgress('downloading', receivedBytes / release.sizeBytes),
  });

  reportProgress('unpacking', 0);
  await verifyDigest(files, archive, release);
  await unpackDataPack(files, archive, release.version, {
    signal,
    onProgress: (fraction) => reportProgress('unpacking', fraction),
  });
}

/** Adds the base-map tiles of `meshCode` and its neighbours to the directory of `version`. */
export async function downloadMeshTiles(
  { content, files }: InstallerServices,
  version: string,
  meshCode: string,
  signal: AbortSignal,
): Promise<void> {
  const url = content.getMeshTilesUrl(version, meshCode);
  const entries = readArchiveEntries(await downloadArchive(files, { url, signal }));
  // This archive has no digest, so it may not replace the pack's verified files.
  const otherPath = [...entries.keys()].find(
    (path) => !path.startsWith(`${BASE_TILES_DIRECTORY}/`),
  );
  if (otherPath !== undefined) {
    throw new DataPackError('corrupt', `tile archive of mesh ${meshCode} contains "${otherPath}"`);
  }
  await writeEntries(files, getPackDirectory(version), entries, { signal });
}
