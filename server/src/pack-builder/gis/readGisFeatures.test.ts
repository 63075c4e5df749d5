import { bbox } from '@turf/bbox';
import Encoding from 'encoding-japanese';
import { zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createCollection,
  createRectangle,
  createRing,
  createShapefile,
  setUpFixtureFiles,
} from '../../../test/datapack/gisFixtures.js';
import { readGisFeatures } from './readGisFeatures.js';

const writeFiles = setUpFixtureFiles();

const BOUNDS = [138.315, 34.86, 138.321, 34.864] as const;
const ZONE = createRectangle(BOUNDS, { 区分: '土石流' });
const EXPECTED_ZONE = { bounds: BOUNDS, properties: { 区分: '土石流' } };

async function readZones(files, options = {}) {
  const features = await readGisFeatures({ file: await writeFiles(files), ...options });
  return features.map((feature) => ({ bounds: bbox(feature), properties: feature.properties }));
}

describe('GeoJSON', () => {
  const text = JSON.stringify(createCollection(ZONE), null, 2);

  it.each([
    ['UTF-8', text, {}],
    ['UTF-8 with a BOM and CRLF', `\uFEFF${text.replaceAll('\n', '\r\n')}`, {}],
    [
      'CP932',
      Uint8Array.from(Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE')),
      { encoding: 'CP932' },
    ],
  ])('is read in %s', async (_, content, options) => {
    expect(await readZones({ '区域.v2.GeoJSON': content }, options)).toEqual([EXPECTED_ZONE]);
  });

  it('is transformed from its declared CRS', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::6676' } };
    const collection = { ...createCollection(createRectangle([0, 0, 9000, 1000])), crs };

    const [{ bounds }] = await readZones({ 'zones.geojson': collection });

    // The origin of plane rectangular zone VIII is 36° N, 138.5° E.
    expect(bounds.map((degrees) => degrees.toFixed(3))).toEqual([
      '138.500',
      '36.000',
      '138.600',
      '36.009',
    ]);
  });

  it('has its multi-part geometries split', async () => {
    const geometry = {
      type: 'MultiPolygon',
      coordinates: [[createRing(...BOUNDS)], [createRing(139, 35, 140, 36)]],
    };

    expect(await readZones({ 'zones.geojson': createCollection({ ...ZONE, geometry }) })).toEqual([
      EXPECTED_ZONE,
      { ...EXPECTED_ZONE, bounds: [139, 35, 140, 36] },
    ]);
  });

  it('has its features without a geometry skipped', async () => {
    const collection = createCollection({ ...ZONE, geometry: null }, ZONE);

    expect(await readZones({ 'zones.geojson': collection })).toEqual([EXPECTED_ZONE]);
  });

  it('is refused when truncated', async () => {
    const truncatedText = JSON.stringify(createCollection(ZONE, ZONE)).slice(0, -40);

    await expect(readZones({ 'zones.geojson': truncatedText })).rejects.toThrow('zones.geojson: ');
  });

  it('is refused when a geometry is malformed', async () => {
    const geometry = { type: 'Polygon', coordinates: createRing(...BOUNDS) };

    await expect(
      readZones({ 'zones.geojson': createCollection(ZONE, { ...ZONE, geometry }) }),
    ).rejects.toThrow('zones.geojson: features[1]: geometry.coordinates[0]');
  });

  it('is refused when a ring is not closed', async () => {
    const geometry = { type: 'Polygon', coordinates: [createRing(...BOUNDS).slice(1)] };

    await expect(readZones({ 'zones.geojson': geometry })).rejects.toThrow(
      'Expected a closed ring',
    );
  });

  it.each([ZONE, ZONE.geometry])('is read as a bare $type', async (document) => {
    expect(await readZones({ 'zones.geojson': document })).toMatchObject([{ bounds: BOUNDS }]);
  });
});

describe('a shapefile', () => {
  let shapefile;

  beforeAll(async () => {
    shapefile = await createShapefile(createCollection(ZONE), 'EPSG:6676');
  });

  it('is read in the CRS of its .prj and the encoding of its .cpg', async () => {
    expect(await readZones(shapefile)).toEqual([EXPECTED_ZONE]);
  });

  it.each([
    ['zones.cpg', { encoding: 'CP932' }],
    ['zones.prj', { crs: 'EPSG:6676' }],
  ])('is read without %s when the source has %j', async (missingFile, options) => {
    expect(await readZones({ ...shapefile, [missingFile]: undefined }, options)).toEqual([
      EXPECTED_ZONE,
    ]);
  });

  it('is refused without a CRS', async () => {
    await expect(readZones({ ...shapefile, 'zones.prj': undefined })).rejects.toThrow(
      'zones.shp: the shapefile has no .prj file',
    );
  });

  it('is refused when truncated', async () => {
    await expect(
      readZones({ ...shapefile, 'zones.shp': shapefile['zones.shp'].slice(0, -30) }),
    ).rejects.toThrow('zones.shp: cannot be read');
  });

  it('is read from every directory of a zip', async () => {
    const archive = zipSync({
      ...shapefile,
      浸水: shapefile,
      __MACOSX: { '._zones.shp': new Uint8Array(4) },
    });

    expect(await readZones({ 'zones.zip': archive })).toEqual([EXPECTED_ZONE, EXPECTED_ZONE]);
  });
});

it.each([
  [
    'zones.zip',
    zipSync({ 'readme.txt': new Uint8Array(1) }),
    'zones.zip: the archive contains no .shp file',
  ],
  ['zones.kml', '<kml/>', 'zones.kml: unsupported extension ".kml"'],
])('refuses %s without GIS data that it can read', async (fileName, content, expectedMessage) => {
  await expect(readZones({ [fileName]: content })).rejects.toThrow(expectedMessage);
});
