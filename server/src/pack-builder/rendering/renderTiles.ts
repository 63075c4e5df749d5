import { promisify } from 'node:util';

import mapnik from '@mapnik/mapnik';

import { formatTileKey, getTileExtent, type Tile } from '../../datapack/tileGrid.js';
import { loadMap } from './loadMap.js';
import type { MapStyle } from './mapStyle.js';

export interface RenderedTile {
  tile: Tile;
  png: Buffer;
}

interface Renderer {
  map: mapnik.Map;
  /** Reused for every metatile: the garbage collector does not see images that Mapnik allocates. */
  pixels: Buffer;
  palette: string[];
}

const TILE_SIZE_PX = 512;
const BYTES_PER_PIXEL = 4;
/** Style sizes are in points, and a tile is shown 256 points wide. */
const SCALE_FACTOR = 2;
/** Tiles per side of a metatile: the block that is rendered as one image and then cut. */
const METATILE_SIZE = 8;

function getCornerTiles(tiles: Tile[], z: number): { northWest: Tile; southEast: Tile } {
  const columns = [...new Set(tiles.map(({ x }) => x))];
  const rows = [...new Set(tiles.map(({ y }) => y))];
  return {
    northWest: { z, x: Math.min(...columns), y: Math.min(...rows) },
    southEast: { z, x: Math.max(...columns), y: Math.max(...rows) },
  };
}

/** Counts metatiles from the area's corner, so that no edge crosses a small area's labels. */
function groupIntoMetatiles(tiles: Tile[], z: number): Tile[][] {
  const { northWest } = getCornerTiles(tiles, z);
  const metatiles = new Map<string, Tile[]>();
  for (const tile of tiles) {
    const key = formatTileKey({
      z,
      x: Math.floor((tile.x - northWest.x) / METATILE_SIZE),
      y: Math.floor((tile.y - northWest.y) / METATILE_SIZE),
    });
    metatiles.set(key, [...(metatiles.get(key) ?? []), tile]);
  }
  return [...metatiles.values()];
}

function isTransparent(view: mapnik.ImageView): boolean {
  return view.getPixel(0, 0, { get_color: true }).a === 0 && view.isSolidSync();
}

function encodePng(view: mapnik.ImageView, colours: string[]): Promise<Buffer> {
  const rgbaHex = colours.map((colour) => colour.slice(1).padEnd(8, 'F')).join('');
  // A Palette caches lookups without a lock, so concurrent encoders cannot share one.
  const palette = new mapnik.Palette(Buffer.from(rgbaHex, 'hex'), 'rgba');
  return promisify(view.encode.bind(view))('png8', { palette });
}

async function renderMetatile(
  { map, pixels, palette }: Renderer,
  tiles: Tile[],
  z: number,
): Promise<RenderedTile[]> {
  const { northWest, southEast } = getCornerTiles(tiles, z);
  const width = (southEast.x - northWest.x + 1) * TILE_SIZE_PX;
  const height = (southEast.y - northWest.y + 1) * TILE_SIZE_PX;
  const [minX, , , maxY] = getTileExtent(northWest);
  const [, minY, maxX] = getTileExtent(southEast);
  map.resize(width, height);
  map.extent = [minX, minY, maxX, maxY];
  const imagePixels = pixels.subarray(0, width * height * BYTES_PER_PIXEL).fill(0);
  const image = mapnik.Image.fromBufferSync(width, height, imagePixels);
  await promisify(map.render.bind(map))(image, { scale: SCALE_FACTOR });

  const views = tiles.map((tile) => {
    const left = (tile.x - northWest.x) * TILE_SIZE_PX;
    const top = (tile.y - northWest.y) * TILE_SIZE_PX;
    return { tile, view: image.view(left, top, TILE_SIZE_PX, TILE_SIZE_PX) };
  });
  return Promise.all(
    views
      .filter(({ view }) => !isTransparent(view))
      .map(async ({ tile, view }) => ({ tile, png: await encodePng(view, palette) })),
  );
}

/** Renders `tiles` as indexed PNG files. Fully transparent tiles are omitted. */
export async function* renderTiles(style: MapStyle, tiles: Tile[]): AsyncGenerator<RenderedTile> {
  const map = await loadMap(style);
  const pixels = Buffer.alloc((METATILE_SIZE * TILE_SIZE_PX) ** 2 * BYTES_PER_PIXEL);
  try {
    for (const z of new Set(tiles.map((tile) => tile.z))) {
      const zoomTiles = tiles.filter((tile) => tile.z === z);
      for (const metatile of groupIntoMetatiles(zoomTiles, z)) {
        yield* await renderMetatile({ map, pixels, palette: style.palette }, metatile, z);
      }
    }
  } finally {
    // Frees the features now, before the next style loads its own.
    map.clear();
  }
}
