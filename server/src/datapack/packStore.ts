// The packs in DATA_DIRECTORY. Nothing here uses MySQL, so packs are served during an outage.

import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { dataPackVersionSchema, type DataPackVersion } from './datapack.schemas.js';

export interface StoredPack extends DataPackVersion {
  directory: string;
}

export const PACKS_DIRECTORY_NAME = 'packs';
export const STAGING_DIRECTORY_NAME = 'staging';
export const CURRENT_PACK_FILE_NAME = 'current.json';
export const ARCHIVE_FILE_NAME = 'pack.zip';
export const VERSION_FILE_NAME = 'version.json';

const VERSION_PATTERN = /^\d{8}-[0-9a-f]{8}$/;
const CURRENT_PACK_MAX_AGE_MS = 100;

/** The date in Japan and a random suffix: a version is cached forever, so it is never reused. */
export function createPackVersion(now: Date): string {
  const isoDate = now.toLocaleDateString('sv-SE', { timeZone: 'Asia/Tokyo' });
  return `${isoDate.replaceAll('-', '')}-${randomBytes(4).toString('hex')}`;
}

export function getPackDirectory(dataDirectory: string, version: string): string {
  return path.join(dataDirectory, PACKS_DIRECTORY_NAME, version);
}

/** A rejection handler that turns "no such file" into undefined. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function readVersionFile(
  dataDirectory: string,
  file: string,
): Promise<StoredPack | undefined> {
  const json = await readFile(file, 'utf8').catch(ignoreMissingFile);
  if (json === undefined) return undefined;
  const pack = dataPackVersionSchema.parse(JSON.parse(json));
  return { ...pack, directory: getPackDirectory(dataDirectory, pack.version) };
}

export async function readPack(
  dataDirectory: string,
  version: string,
): Promise<StoredPack | undefined> {
  // The version comes from a URL, and the pattern keeps it inside the packs directory.
  if (!VERSION_PATTERN.test(version)) return undefined;
  const file = path.join(getPackDirectory(dataDirectory, version), VERSION_FILE_NAME);
  return readVersionFile(dataDirectory, file);
}

/** Returns the pack in service, or undefined before the first build. */
export function readCurrentPack(dataDirectory: string): Promise<StoredPack | undefined> {
  return readVersionFile(dataDirectory, path.join(dataDirectory, CURRENT_PACK_FILE_NAME));
}

/** `readCurrentPack` for request handlers: the requests of 100 ms share one read. */
export function createCurrentPackReader(
  dataDirectory: string,
): () => Promise<StoredPack | undefined> {
  let cachedRead: { pack: Promise<StoredPack | undefined>; expiresAtMs: number } | undefined;
  return () => {
    const nowMs = performance.now();
    if (cachedRead === undefined || nowMs >= cachedRead.expiresAtMs) {
      cachedRead = {
        pack: readCurrentPack(dataDirectory),
        expiresAtMs: nowMs + CURRENT_PACK_MAX_AGE_MS,
      };
    }
    return cachedRead.pack;
  };
}
