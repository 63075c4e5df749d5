import { SphericalMercator } from '@mapbox/sphericalmercator';
import tileCover from '@mapbox/tile-cover';

import type { AreaGeometry, BoundingBox, Coordinate } from '../geo/geo.schemas.js';

/** An XYZ tile in Web Mercator, with y counted from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_ZOOMS = [10, 11, 12, 13, 14, 15, 16];
export const MAX_TILE_ZOOM = 16;

const mercator = new SphericalMercator();

export function formatTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

/** Returns `[minX, minY, maxX, maxY]` in Web Mercator metres. */
export function getTileExtent({ z, x, y }: Tile): [number, number, number, number] {
  return mercator.bbox(x, y, z, false, '900913');
}

/** Returns the north-west corner. */
export function getTileCorner({ z, x, y }: Tile): Coordinate {
  const [west, , , north] = mercator.bbox(x, y, z);
  return { lat: north, lon: west };
}

/** Lists the tiles of every zoom level that touch `bounds`. */
export function listTilesInBounds({ west, south, east, north }: BoundingBox): Tile[] {
  const tiles: Tile[] = [];
  for (const z of TILE_ZOOMS) {
    const { minX, minY, maxX, maxY } = mercator.xyz([west, south, east, north], z);
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Lists the tiles of zoom level `z` that touch `area`. */
export function listTilesInArea(area: AreaGeometry, z: number): Tile[] {
  const tiles = tileCover.tiles(area, { min_zoom: z, max_zoom: z }) as [number, number, number][];
  return tiles.map(([x, y]) => ({ z, x, y }));
}
