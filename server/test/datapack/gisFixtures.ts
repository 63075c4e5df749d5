import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { loadGdal } from '../../src/pack-builder/gis/gdal.js';

export function createRing(west: number, south: number, east: number, north: number) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function createPolygon(rings: number[][][], properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings } };
}

export function createRectangle(bounds: Parameters<typeof createRing>, properties = {}) {
  return createPolygon([createRing(...bounds)], properties);
}

export function createLine(coordinates: number[][], properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createCollection(...features: object[]) {
  return { type: 'FeatureCollection', features };
}

/** Formats OSM XML. An element with one position is a node; any other is a way. */
export function formatOsm(elements: { tags: Record<string, string>; positions: number[][] }[]) {
  const nodes = new Map<string, { id: number; position: number[]; tagXml: string }>();
  const getNode = (position: number[]) => {
    if (!nodes.has(String(position))) {
      nodes.set(String(position), { id: nodes.size + 1, position, tagXml: '' });
    }
    return nodes.get(String(position));
  };
  const ways = elements.flatMap(({ tags, positions }, index) => {
    const tagXml = Object.entries(tags)
      .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
      .join('');
    if (positions.length === 1) {
      getNode(positions[0]).tagXml = tagXml;
      return [];
    }
    const references = positions.map((position) => `<nd ref="${getNode(position).id}"/>`);
    return `<way id="${index + 1}">${references.join('')}${tagXml}</way>`;
  });
  const nodeLines = [...nodes.values()].map(
    ({ id, position: [lon, lat], tagXml }) =>
      `<node id="${id}" lat="${lat}" lon="${lon}">${tagXml}</node>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodeLines,
    ...ways,
    '</osm>',
  ].join('\n');
}

/** Returns the files of a Shift_JIS shapefile named `zones`, by file name. */
export async function createShapefile(collection: object, crs = 'EPSG:6668') {
  const gdal = await loadGdal();
  gdal.Module.FS.writeFile('/output/zones.geojson', JSON.stringify(collection));
  const { datasets } = await gdal.open('/output/zones.geojson', []);
  const options = ['-f', 'ESRI Shapefile', '-t_srs', crs, '-lco', 'ENCODING=CP932'];
  await gdal.ogr2ogr(datasets[0], options, 'zones');
  await gdal.close(datasets[0]);
  const files: Record<string, Uint8Array> = {};
  for (const extension of ['shp', 'shx', 'dbf', 'prj', 'cpg']) {
    files[`zones.${extension}`] = await gdal.getFileBytes(`/output/zones.${extension}`);
  }
  return files;
}

/**
 * Call at the top of a test file. The returned function writes files (an object as JSON, undefined
 * not at all) into a new directory and returns the first one's path.
 */
export function setUpFixtureFiles() {
  const directories: string[] = [];
  afterAll(() => Promise.all(directories.map((directory) => rm(directory, { recursive: true }))));

  return async (files: Record<string, unknown>) => {
    // Officers' paths contain spaces and Japanese.
    const directory = await mkdtemp(path.join(tmpdir(), 'shirube 防災 '));
    directories.push(directory);
    for (const [name, content] of Object.entries(files)) {
      if (content === undefined) continue;
      const isSerialized = typeof content === 'string' || content instanceof Uint8Array;
      await writeFile(path.join(directory, name), isSerialized ? content : JSON.stringify(content));
    }
    return path.join(directory, Object.keys(files)[0]);
  };
}
