import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getMeshBounds } from '../geo/mesh.js';
import { createArchive, getBaseTilePath, type PackEntry } from './packArchive.js';
import { ignoreMissingFile } from './packStore.js';
import { listTilesInBounds, MAX_TILE_ZOOM, type Tile } from './tileGrid.js';

/** Reads those of `tiles` that the builder rendered into `packDirectory`. */
export async function readBaseTiles(packDirectory: string, tiles: Tile[]): Promise<PackEntry[]> {
  const entries: PackEntry[] = [];
  for (const entryPath of tiles.map(getBaseTilePath)) {
    const bytes = await readFile(path.join(packDirectory, entryPath)).catch(ignoreMissingFile);
    if (bytes) entries.push({ path: entryPath, bytes });
  }
  return entries;
}

/** Zips the base tiles of a mesh and its 8 neighbours. Returns undefined outside the extract. */
export async function createMeshArchive(
  packDirectory: string,
  meshCode: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const meshBounds = getMeshBounds(meshCode);
  const detailTiles = listTilesInBounds(meshBounds).filter(({ z }) => z === MAX_TILE_ZOOM);
  if ((await readBaseTiles(packDirectory, detailTiles)).length === 0) return undefined;

  const { west, south, east, north } = meshBounds;
  const width = east - west;
  const height = north - south;
  const tiles = listTilesInBounds({
    west: west - width,
    south: south - height,
    east: east + width,
    north: north + height,
  });
  return createArchive(await readBaseTiles(packDirectory, tiles));
}
