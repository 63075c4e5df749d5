import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { AreaGeometry, DataPackManifest, HazardLayerId } from '@/types/api';

import { createSquare } from './geo';
import { getHazardLevel } from './manifest';

const ZOOM = 16;
const TILE_COUNT = 2 ** ZOOM;

export interface HazardZone {
  layerId: HazardLayerId;
  value: string;
  geometry: AreaGeometry;
}

/** By default 0.5–3 m of flooding within 100 m of `TEST_POSITION`. */
export function createHazardZone(overrides: Partial<HazardZone> = {}): HazardZone {
  return { layerId: 'inundation', value: '0.5-3', geometry: createSquare(), ...overrides };
}

function listIndexRange(positions: number[]): number[] {
  const firstIndex = Math.floor(Math.min(...positions));
  const indexCount = Math.floor(Math.max(...positions)) - firstIndex + 1;
  return Array.from({ length: indexCount }, (_, offset) => firstIndex + offset);
}

/** Projects on its own, so that an error in the app's tile arithmetic fails a test. */
function listTiles(area: DataPackManifest['boundary']): { x: number; y: number }[] {
  const vertices = area.coordinates.flat(2);
  const columns = vertices.map(([lon = 0]) => (lon / 360 + 0.5) * TILE_COUNT);
  const rows = vertices.map(
    ([, lat = 0]) =>
      (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * TILE_COUNT,
  );
  return listIndexRange(columns).flatMap((x) => listIndexRange(rows).map((y) => ({ x, y })));
}

/** As in a built pack, every tile in a layer's coverage lists that layer, even with no zone. */
export function createHazardTiles(
  manifest: DataPackManifest,
  zones: HazardZone[],
): Record<string, Uint8Array> {
  const entries: Record<string, Uint8Array> = {};
  for (const { id, coverage } of manifest.layers) {
    const features = zones
      .filter((zone) => zone.layerId === id)
      .map(({ value, geometry }) => ({
        type: 'Feature' as const,
        properties: { value, level: getHazardLevel(id, value) },
        geometry,
      }));
    const tileIndex = new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: ZOOM });
    for (const { x, y } of listTiles(coverage === 'boundary' ? manifest.boundary : coverage)) {
      const path = `hazards/${x}/${y}.mvt`;
      const layers = { [id]: tileIndex.getTile(ZOOM, x, y) ?? { features: [] } };
      // vt-pbf's declarations name the tile index where the function takes a tile.
      const encodedLayer = fromGeojsonVt(layers as never, { version: 2 });
      entries[path] = Buffer.concat([entries[path] ?? new Uint8Array(), encodedLayer]);
    }
  }
  return entries;
}
