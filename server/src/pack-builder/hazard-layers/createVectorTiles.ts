import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import { getHazardVectorTilePath, type PackEntry } from '../../datapack/packArchive.js';
import { listTilesInArea, MAX_TILE_ZOOM } from '../../datapack/tileGrid.js';
import type { HazardLayer } from '../../hazards/hazardLayer.js';

// In tile units: a tile is 4096 units wide, so one unit is about 0.12 m.
const SIMPLIFICATION_TOLERANCE = 0.5;
const TILE_BUFFER = 8;

const EMPTY_TILE: LegacyTile = { features: [] };

/**
 * Slices the layers into the vector tiles that answer point queries. Every tile that touches a
 * layer's coverage lists that layer, so the app can tell an empty tile from a lost one.
 */
export function createVectorTiles(layers: HazardLayer[]): PackEntry[] {
  const encodedLayersByPath = new Map<string, Uint8Array[]>();
  for (const { id, features, coverage } of layers) {
    const tileIndex = new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_TILE_ZOOM + 1, tolerance: SIMPLIFICATION_TOLERANCE, buffer: TILE_BUFFER },
    );
    for (const tile of listTilesInArea(coverage, MAX_TILE_ZOOM)) {
      const path = getHazardVectorTilePath(tile);
      const layerTile = tileIndex.getTile(tile.z, tile.x, tile.y) ?? EMPTY_TILE;
      const encodedLayer = fromGeojsonVt({ [id]: layerTile }, { version: 2 });
      encodedLayersByPath.set(path, [...(encodedLayersByPath.get(path) ?? []), encodedLayer]);
    }
  }
  // A vector tile is a repeated protobuf field of layers, so encoded layers concatenate.
  return [...encodedLayersByPath].map(([path, encodedLayers]) => ({
    path,
    bytes: Buffer.concat(encodedLayers),
  }));
}
