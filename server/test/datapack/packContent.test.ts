import { Unzip } from 'fflate';
import { PNG } from 'pngjs';
import { beforeAll, describe, expect, it } from 'vitest';

import { COLOURS } from '../../src/pack-builder/base-map/colours.js';
import { buildDataPack } from '../../src/pack-builder/buildDataPack.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCityFiles } from './fixtureCity.js';
import {
  createCollection,
  createRectangle,
  createRing,
  formatOsm,
  setUpFixtureFiles,
} from './gisFixtures.js';
import { locatePixel, openPack } from './openPack.js';

const server = setUpTestServer({ scope: 'file' });
const writeFiles = setUpFixtureFiles();

const OSM_ELEMENTS = [
  {
    tags: { highway: 'primary' },
    positions: [
      [138.315, 34.862],
      [138.37, 34.862],
    ],
  },
  { tags: { building: 'yes' }, positions: createRing(138.316, 34.863, 138.3165, 34.8635) },
  { tags: { leisure: 'park' }, positions: createRing(138.317, 34.863, 138.318, 34.864) },
  { tags: { natural: 'water' }, positions: createRing(138.319, 34.863, 138.32, 34.864) },
  {
    tags: { railway: 'rail' },
    positions: [
      [138.315, 34.861],
      [138.321, 34.861],
    ],
  },
  { tags: { railway: 'station', name: '試験' }, positions: [[138.318, 34.861]] },
];

let pack;

beforeAll(async () => {
  server.setNow('2027-01-09T03:00:00Z');
  const files = createCityFiles(
    { baseMap: { osmFile: 'streets.osm', seaFile: 'sea.geojson', attribution: '© OSM' } },
    {
      'streets.osm': formatOsm(OSM_ELEMENTS),
      'sea.geojson': createCollection(createRectangle([138.3, 34.85, 138.33, 34.8605])),
    },
  );
  await buildDataPack(server.context, await writeFiles(files), () => {});
  pack = await openPack(server.context.config.dataDirectory);
});

function getBaseTile(lon: number, zoom: number) {
  const { x, y } = locatePixel({ lat: 34.8612, lon }, zoom);
  return pack.entries[`tiles/base/${zoom}/${x}/${y}`];
}

describe('archive', () => {
  function listLocalHeaders() {
    const headers = [];
    new Unzip((header) => headers.push(header)).push(pack.archive, true);
    return headers;
  }

  it('starts with manifest.json', () => {
    expect(listLocalHeaders()[0].name).toBe('manifest.json');
  });

  it('stores every entry uncompressed, with its size in the local header', () => {
    expect(
      listLocalHeaders().map(({ name, compression, size }) => [name, compression, size]),
    ).toEqual(Object.entries(pack.entries).map(([name, bytes]) => [name, 0, bytes.length]));
  });

  it('holds only the JSON files and base tiles when the city has no hazard layer', () => {
    const otherPaths = Object.keys(pack.entries).filter(
      (name) => !/^tiles\/base\/\d+\/\d+\/\d+$/.test(name),
    );
    expect(otherPaths).toEqual(['manifest.json', 'faults.json', 'facilities.json']);
  });

  it('lists the facilities', () => {
    expect(pack.facilities).toMatchObject([{ name: '東小学校', type: 'shelter', lat: 34.861 }]);
  });
});

describe('manifest', () => {
  it('describes the city', () => {
    expect(pack.manifest).toMatchObject({
      formatVersion: 1,
      date: '2027-01-09T03:00:00.000Z',
      cityName: { ja: '試験市', en: 'Shiken' },
      cityHall: { lat: 34.862, lon: 138.318 },
      isSampleData: false,
      attributions: { baseMap: '© OSM', facilities: ['試験市'] },
      baseMap: { bounds: { west: 138.315, south: 34.86, east: 138.37, north: 34.864 } },
      layers: [],
    });
  });

  it('gives a west declination as a negative number', () => {
    expect(pack.manifest.magneticDeclinationDeg).toBeCloseTo(-7.8, 0);
  });
});

describe('base map', () => {
  it.each([10, 11, 12, 13, 14, 15, 16])('has a 512 px tile of the city at zoom %i', (zoom) => {
    const { width, height } = PNG.sync.read(Buffer.from(getBaseTile(138.318, zoom)));
    expect([width, height]).toEqual([512, 512]);
  });

  it.each([
    ['road', 34.862, 138.317],
    ['building', 34.8632, 138.3162],
    ['park', 34.8635, 138.3175],
    ['water', 34.8635, 138.3195],
    ['water', 34.8602, 138.317],
    ['railway', 34.861, 138.316],
    ['land', 34.8626, 138.317],
  ])('draws %s at %f, %f', (colourName, lat, lon) => {
    expect(pack.getColour('base', { lat, lon })).toBe(COLOURS[colourName]);
  });

  it('draws the label of a station', () => {
    const { data } = PNG.sync.read(Buffer.from(getBaseTile(138.318, 16)));
    expect(data.includes(Buffer.from(COLOURS.prominentLabel.slice(1), 'hex'))).toBe(true);
  });

  it.each([
    { distance: '900 m', lon: 138.3308, zoom: 16, isIncluded: true },
    { distance: '4 km', lon: 138.365, zoom: 14, isIncluded: true },
    { distance: '4 km', lon: 138.365, zoom: 15, isIncluded: false },
    { distance: '1.6 km', lon: 138.3386, zoom: 16, isIncluded: false },
  ])(
    'includes zoom $zoom at $distance from the boundary: $isIncluded',
    ({ lon, zoom, isIncluded }) => {
      expect(getBaseTile(lon, zoom) !== undefined).toBe(isIncluded);
    },
  );
});
