import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildDataPack } from '../../src/pack-builder/buildDataPack.js';
import { setUpTestServer } from '../support/testServer.js';
import { CITY_BOUNDS, createCityFiles, createLayerConfig } from './fixtureCity.js';
import {
  createCollection,
  createLine,
  createPolygon,
  createRectangle,
  createRing,
  setUpFixtureFiles,
} from './gisFixtures.js';
import { locatePixel, openPack } from './openPack.js';

const server = setUpTestServer({ scope: 'file' });
const writeFiles = setUpFixtureFiles();

// The deep zone precedes the shallow one that it overlaps. The shallow one has a hole and leaves the city.
const DEEP_BOUNDS = [138.316, 34.861, 138.317, 34.862] as const;
const SHALLOW_BOUNDS = [138.314, 34.8605, 138.319, 34.8635] as const;
const HOLE_BOUNDS = [138.3175, 34.8622, 138.3185, 34.863] as const;
const SLOPE_BOUNDS = [138.3202, 34.8622, 138.3206, 34.8626] as const;

const CITY_FILES = createCityFiles(
  {
    hazardLayers: {
      inundation: createLayerConfig({
        file: 'flood.geojson',
        valueAttribute: 'rank',
        valueMap: { 1: '0-0.5', 3: '3-5' },
      }),
      sediment_warning: createLayerConfig(
        { file: 'slope.geojson', value: 'steep_slope' },
        { file: 'slope.geojson', value: 'landslide' },
      ),
      liquefaction: {
        ...createLayerConfig({ file: 'cells.geojson', valueAttribute: 'pl' }),
        coverageFile: 'cells.geojson',
      },
      active_fault: createLayerConfig({ file: 'faults.geojson', valueAttribute: 'name' }),
    },
  },
  {
    'flood.geojson': createCollection(
      createRectangle(DEEP_BOUNDS, { rank: 3 }),
      createPolygon([createRing(...SHALLOW_BOUNDS), createRing(...HOLE_BOUNDS)], { rank: 1 }),
    ),
    'slope.geojson': createCollection(createRectangle(SLOPE_BOUNDS)),
    'cells.geojson': createCollection(
      createRectangle([138.315, 34.86, 138.317, 34.862], { pl: 7.5 }),
      createRectangle([138.317, 34.86, 138.319, 34.862], { pl: null }),
    ),
    'faults.geojson': createCollection(
      createLine(
        [
          [138.31, 34.861],
          [138.33, 34.861],
        ],
        { name: '試験断層' },
      ),
      createLine(
        [
          [138.31, 34.867],
          [138.33, 34.867],
        ],
        { name: '' },
      ),
      createLine(
        [
          [135, 34],
          [135.1, 34],
        ],
        { name: '遠方断層' },
      ),
    ),
  },
);

let pack;

beforeAll(async () => {
  await buildDataPack(server.context, await writeFiles(CITY_FILES), () => {});
  pack = await openPack(server.context.config.dataDirectory);
});

function getLayer(layerId: string) {
  return pack.manifest.layers.find(({ id }) => id === layerId);
}

describe('raster tiles', () => {
  it.each([
    ['the legend colour inside a zone', 34.861, 138.318, '#F7F5A9'],
    ['the highest class where zones overlap', 34.8615, 138.3165, '#FFB7B7'],
    ['nothing in a hole', 34.8626, 138.318, null],
    ['nothing in a zone outside the coverage', 34.862, 138.3149, null],
  ])('show %s', (_, lat, lon, expectedColour) => {
    expect(pack.getColour('inundation', { lat, lon })).toBe(expectedColour);
  });

  it.each([10, 13, 16])('show a 40 m zone at zoom %i', (zoom) => {
    expect(pack.getColour('sediment_warning', { lat: 34.8624, lon: 138.3204 }, zoom)).toBe(
      '#FAE600',
    );
  });

  it('show a fault as a line', () => {
    expect(pack.getColour('active_fault', { lat: 34.861, lon: 138.318 })).toBe('#5B2A86');
  });

  it('are omitted when empty', () => {
    const tilePaths = Object.keys(pack.entries).filter((name) =>
      name.startsWith('tiles/sediment_warning/16/'),
    );
    expect(tilePaths).toHaveLength(1);
  });

  it('agree with the vector tiles 3 m or more from every edge', () => {
    const rectangles = [CITY_BOUNDS, DEEP_BOUNDS, SHALLOW_BOUNDS, HOLE_BOUNDS];
    // Draws 3 m to 12 m from an edge, where a disagreement is most likely.
    const createAxisArbitrary = (axis: number, metresPerDegree: number) =>
      fc
        .tuple(
          fc.constantFrom(...rectangles.flatMap((bounds) => [bounds[axis], bounds[axis + 2]])),
          fc.constantFrom(-12, -5, -3, 3, 5, 12),
        )
        .map(([edge, offsetM]) => edge + offsetM / metresPerDegree)
        .filter((degrees) => degrees > CITY_BOUNDS[axis] && degrees < CITY_BOUNDS[axis + 2]);
    const points = fc.record({
      lon: createAxisArbitrary(0, 91_200),
      lat: createAxisArbitrary(1, 110_900),
    });

    fc.assert(
      fc.property(points, (point) => {
        const [zone] = pack.findZones('inundation', point);
        const legendEntry = getLayer('inundation').legend.find(
          ({ value }) => value === zone?.value,
        );
        expect(pack.getColour('inundation', point)).toBe(legendEntry?.colour ?? null);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('vector tiles', () => {
  it('hold the value and level of every zone at a point', () => {
    expect(pack.findZones('inundation', { lat: 34.8615, lon: 138.3165 })).toEqual([
      { value: '3-5', level: 2 },
      { value: '0-0.5', level: 0 },
    ]);
  });

  it('hold every sediment kind at a point', () => {
    expect(pack.findZones('sediment_warning', { lat: 34.8624, lon: 138.3204 })).toEqual([
      { value: 'steep_slope', level: 3 },
      { value: 'landslide', level: 3 },
    ]);
  });

  it.each([
    [138.316, [{ value: 'high', level: 2 }]],
    [138.318, []],
  ])('hold a measured cell only when it has a value (longitude %f)', (lon, expectedZones) => {
    expect(pack.findZones('liquefaction', { lat: 34.861, lon })).toEqual(expectedZones);
  });

  it.each(createRing(...CITY_BOUNDS).slice(1))(
    'exist at the coverage corner %f, %f',
    (lon, lat) => {
      const { x, y } = locatePixel({ lat, lon });
      expect(pack.entries[`hazards/${x}/${y}.mvt`].length).toBeGreaterThan(0);
    },
  );
});

describe('layer metadata', () => {
  it('lists only the published layers', () => {
    expect(pack.manifest.layers.map(({ id }) => id)).toEqual([
      'sediment_warning',
      'inundation',
      'liquefaction',
      'active_fault',
    ]);
  });

  it('covers the city boundary by default', () => {
    expect(getLayer('inundation')).toMatchObject({
      coverage: 'boundary',
      dataYear: 2024,
      attribution: '試験県',
    });
  });

  it('covers all polygons of a coverageFile', () => {
    expect(getLayer('liquefaction').coverage.coordinates).toHaveLength(2);
  });

  it('lists the faults in and near the city, with null for a missing name', () => {
    expect(pack.faults.map(({ name }) => name)).toEqual(['試験断層', null]);
  });
});
