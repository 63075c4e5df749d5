import { zipSync } from 'fflate';

import type { HazardLayerId } from '../hazards/hazards.schemas.js';
import { formatTileKey, type Tile } from './tileGrid.js';

export interface PackEntry {
  path: string;
  bytes: Uint8Array;
}

/** The limit of a zip without the Zip64 extension, which fflate does not write. */
const MAX_ENTRY_COUNT = 65_535;

/** Has no extension, because react-native-maps reads its offline tiles by this name. */
export function getBaseTilePath(tile: Tile): string {
  return `tiles/base/${formatTileKey(tile)}`;
}

export function getHazardRasterTilePath(layerId: HazardLayerId, tile: Tile): string {
  return `tiles/${layerId}/${formatTileKey(tile)}.png`;
}

export function getHazardVectorTilePath({ x, y }: Tile): string {
  return `hazards/${x}/${y}.mvt`;
}

/**
 * Zips `entries` in order, uncompressed and with their sizes in the local headers, so that the
 * app can unpack the archive as a stream without inflating it in JavaScript.
 */
export function createArchive(entries: PackEntry[]): Uint8Array<ArrayBuffer> {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new Error(`the data pack has ${entries.length} entries; the limit is ${MAX_ENTRY_COUNT}`);
  }
  const files = Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes]));
  return zipSync(files, { level: 0 });
}
