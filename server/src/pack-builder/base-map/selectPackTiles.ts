import { buffer } from '@turf/buffer';
import type { MultiPolygon } from 'geojson';

import {
  formatTileKey,
  getTileCorner,
  listTilesInArea,
  listTilesInBounds,
  MAX_TILE_ZOOM,
  TILE_ZOOMS,
  type Tile,
} from '../../datapack/tileGrid.js';
import type { BoundingBox, Coordinate } from '../../geo/geo.schemas.js';
import { getMeshBounds, getMeshCode } from '../../geo/mesh.js';

const MAX_OVERVIEW_ZOOM = 14;
const DETAIL_MARGIN_KM = 1;

/** Lists the base tiles of the pack: the whole extract up to zoom 14, then only around the city. */
export function selectPackTiles(boundary: MultiPolygon, extractBounds: BoundingBox): Tile[] {
  const detailAreas = boundary.coordinates.flatMap(
    (coordinates) => buffer({ type: 'Polygon', coordinates }, DETAIL_MARGIN_KM)?.geometry ?? [],
  );
  const detailTileKeys = new Set(
    TILE_ZOOMS.flatMap((zoom) => detailAreas.flatMap((area) => listTilesInArea(area, zoom))).map(
      formatTileKey,
    ),
  );
  return listTilesInBounds(extractBounds).filter(
    (tile) => tile.z <= MAX_OVERVIEW_ZOOM || detailTileKeys.has(formatTileKey(tile)),
  );
}

/** The mesh system has gaps over open sea, which the base map of a coastal city can reach. */
function findMeshCode(coordinate: Coordinate): string | undefined {
  try {
    return getMeshCode(coordinate);
  } catch {
    return undefined;
  }
}

/** Lists the meshes whose tiles are all among `packTiles`, so that the app need not fetch them. */
export function listDetailedMeshCodes(packTiles: Tile[]): string[] {
  const tileKeys = new Set(packTiles.map(formatTileKey));
  // A mesh is larger than a tile of the highest zoom, so it contains the corner of at least one.
  const corners = packTiles.filter(({ z }) => z === MAX_TILE_ZOOM).map(getTileCorner);
  return [...new Set(corners.flatMap((corner) => findMeshCode(corner) ?? []))]
    .filter((meshCode) =>
      listTilesInBounds(getMeshBounds(meshCode)).every((tile) => tileKeys.has(formatTileKey(tile))),
    )
    .sort();
}
