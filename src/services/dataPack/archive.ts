import { unzipSync } from 'fflate';

import { PATH_SEGMENT_PATTERN } from '@/validations/packContents.schemas';

import type { FileService } from '../file.service';
import { DataPackError } from './errors';

/** The phone writes synchronously, so a longer run of writes would delay touches and frames. */
const MAX_BLOCKING_MS = 24;

/** File contents by path. */
export type ArchiveEntries = Map<string, Uint8Array>;

export interface WriteOptions {
  signal?: AbortSignal;
  /** Receives the fraction of entries written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function unzipArchive(archive: Uint8Array): Record<string, Uint8Array> {
  try {
    return unzipSync(archive);
  } catch (error) {
    throw new DataPackError('corrupt', `cannot unzip an archive of ${archive.length} bytes`, error);
  }
}

/** Throws if any entry could be written outside the directory that it is unpacked into. */
export function readArchiveEntries(archive: Uint8Array): ArchiveEntries {
  const entries = Object.entries(unzipArchive(archive)).filter(([path]) => !path.endsWith('/'));
  for (const [path] of entries) {
    if (!path.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment))) {
      throw new DataPackError('corrupt', `archive entry "${path}" is not a plain relative path`);
    }
  }
  return new Map(entries);
}

async function hasSameContents(
  files: FileService,
  path: string,
  bytes: Uint8Array,
): Promise<boolean> {
  const storedBytes = await files.readBytes(path).catch(() => null);
  return (
    storedBytes?.length === bytes.length &&
    (await files.computeSha256(storedBytes)) === (await files.computeSha256(bytes))
  );
}

/** Skips an entry whose file is already correct, because an interrupted write would truncate it. */
export async function writeEntries(
  files: FileService,
  directoryPath: string,
  entries: ArchiveEntries,
  { signal, onProgress }: WriteOptions,
): Promise<void> {
  const hasExistingFiles = (await files.listDirectory(directoryPath)).length > 0;
  let writtenCount = 0;
  let lastYieldMs = Date.now();

  for (const [entryPath, bytes] of entries) {
    const path = `${directoryPath}/${entryPath}`;
    if (signal?.aborted) throw new Error(`unpacking was aborted before ${path}`);
    try {
      const isUnchanged = hasExistingFiles && (await hasSameContents(files, path, bytes));
      if (!isUnchanged) await files.writeBytes(path, bytes);
    } catch (error) {
      throw new DataPackError('storage', `cannot write ${bytes.length} bytes to ${path}`, error);
    }
    writtenCount += 1;

    if (Date.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      onProgress?.(writtenCount / entries.size);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
  }
}
