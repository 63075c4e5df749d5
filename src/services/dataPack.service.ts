import { Mutex } from 'async-mutex';

import type { DataPackVersion } from '@/types/api';
import type { DataPack, InstallProgress } from '@/types/dataPack';

import { DataPackError } from './dataPack/errors';
import {
  downloadDataPack,
  downloadMeshTiles,
  type InstallerServices,
} from './dataPack/packInstaller';
import { DOWNLOADS_DIRECTORY, getPackDirectory, PACKS_DIRECTORY } from './dataPack/packLayout';
import { findLatestInstalledVersion, readDataPack } from './dataPack/packReader';

/** Owns the pack files and the loaded pack. Its asynchronous operations run one at a time. */
export interface DataPackService {
  getLoadedPack(): DataPack | null;
  /**
   * Loads `storedVersion` or, when that is empty, the latest complete pack on disk.
   * Resolves to null when there is none, and rejects when the pack is damaged.
   */
  loadPack(storedVersion: string): Promise<DataPack | null>;
  /** Downloads, unpacks and loads `release`. After a failure the previous pack stays loaded. */
  installPack(
    release: DataPackVersion,
    onProgress: (progress: InstallProgress) => void,
  ): Promise<DataPack>;
  installMeshTiles(version: string, meshCode: string): Promise<void>;
  /** Rejects the running and the queued installations. */
  abortDownloads(): void;
  /** Deletes partial downloads, and every pack but `storedVersion` and the loaded one. */
  deleteUnusedFiles(storedVersion: string): Promise<void>;
  /** Aborts downloads, unloads the pack and deletes every pack and tile. */
  deleteAllFiles(): Promise<void>;
}

export function createDataPackService(services: InstallerServices): DataPackService {
  const { files } = services;
  const mutex = new Mutex();
  let loadedPack: DataPack | null = null;
  let downloadController = new AbortController();

  function enqueueOperation<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = downloadController;
    return mutex.runExclusive(() => operation(signal));
  }

  function abortDownloads(): void {
    downloadController.abort();
    downloadController = new AbortController();
  }

  return {
    abortDownloads,

    getLoadedPack: () => loadedPack,

    loadPack: (storedVersion) =>
      enqueueOperation(async () => {
        if (loadedPack !== null) return loadedPack;
        const version = storedVersion || (await findLatestInstalledVersion(files));
        if (version !== null) loadedPack = await readDataPack(files, version);
        return loadedPack;
      }),

    installPack: (release, onProgress) =>
      enqueueOperation(async (signal) => {
        await downloadDataPack(services, release, signal, onProgress);
        loadedPack = await readDataPack(files, release.version).catch((error: unknown) => {
          throw new DataPackError(
            'corrupt',
            `cannot load data pack version ${release.version}`,
            error,
          );
        });
        return loadedPack;
      }),

    installMeshTiles: (version, meshCode) =>
      enqueueOperation((signal) => downloadMeshTiles(services, version, meshCode, signal)),

    deleteUnusedFiles: (storedVersion) =>
      enqueueOperation(async () => {
        const usedVersions = [storedVersion, loadedPack?.manifest.version];
        await files.deletePath(DOWNLOADS_DIRECTORY);
        for (const version of await files.listDirectory(PACKS_DIRECTORY)) {
          if (!usedVersions.includes(version)) await files.deletePath(getPackDirectory(version));
        }
      }),

    deleteAllFiles() {
      abortDownloads();
      return enqueueOperation(async () => {
        loadedPack = null;
        await files.deletePath(DOWNLOADS_DIRECTORY);
        await files.deletePath(PACKS_DIRECTORY);
      });
    },
  };
}
