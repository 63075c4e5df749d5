import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { strFromU8, unzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { PNG } from 'pngjs';

import { faultSchema, manifestSchema } from '../../src/datapack/manifest.schemas.js';
import { readCurrentPack } from '../../src/datapack/packStore.js';
import { facilitySchema } from '../../src/facilities/facilities.schemas.js';
import type { Coordinate } from '../../src/geo/geo.schemas.js';

/** The XYZ formula, independent of the builder's tile grid. */
export function locatePixel({ lat, lon }: Coordinate, zoom = 16) {
  const column = ((lon + 180) / 360) * 2 ** zoom;
  const row = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom;
  return {
    x: Math.floor(column),
    y: Math.floor(row),
    pixelIndex: Math.floor((row % 1) * 512) * 512 + Math.floor((column % 1) * 512),
  };
}

/** Unzips the pack in service and validates its JSON entries. */
export async function openPack(dataDirectory: string) {
  const { directory } = await readCurrentPack(dataDirectory);
  const archive = await readFile(path.join(directory, 'pack.zip'));
  const entries = unzipSync(archive);
  const pixelsByTile = new Map<Uint8Array, Buffer>();
  const readJson = (entryPath: string) => JSON.parse(strFromU8(entries[entryPath]));

  /** Returns #RRGGBB for an opaque pixel, #RRGGBBAA for a translucent one, otherwise null. */
  function getColour(layerId: string, point: Coordinate, zoom = 16) {
    const { x, y, pixelIndex } = locatePixel(point, zoom);
    const bytes = entries[`tiles/${layerId}/${zoom}/${x}/${y}${layerId === 'base' ? '' : '.png'}`];
    if (!bytes) return null;
    if (!pixelsByTile.has(bytes)) pixelsByTile.set(bytes, PNG.sync.read(Buffer.from(bytes)).data);
    const rgba = pixelsByTile
      .get(bytes)
      .toString('hex', pixelIndex * 4, pixelIndex * 4 + 4)
      .toUpperCase();
    return rgba.endsWith('00') ? null : `#${rgba.replace(/FF$/, '')}`;
  }

  /** Returns the properties of the vector-tile zones that contain `point`, highest level first. */
  function findZones(layerId: string, point: Coordinate) {
    const { x, y } = locatePixel(point);
    const layer = new VectorTile(new PbfReader(entries[`hazards/${x}/${y}.mvt`])).layers[layerId];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, 16),
    )
      .filter((zone) => booleanPointInPolygon([point.lon, point.lat], zone))
      .map(({ properties }) => ({ ...properties }))
      .sort((first, second) => second.level - first.level);
  }

  return {
    directory,
    archive,
    entries,
    manifest: manifestSchema.parse(readJson('manifest.json')),
    facilities: facilitySchema.array().parse(readJson('facilities.json')),
    faults: faultSchema.array().parse(readJson('faults.json')),
    getColour,
    findZones,
  };
}
