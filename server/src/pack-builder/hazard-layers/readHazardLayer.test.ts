import { expect, it } from 'vitest';

import { CITY_BOUNDS, createLayerConfig } from '../../../test/datapack/fixtureCity.js';
import {
  createCollection,
  createLine,
  createPolygon,
  createRectangle,
  createRing,
  setUpFixtureFiles,
} from '../../../test/datapack/gisFixtures.js';
import { readHazardLayer } from './readHazardLayer.js';

const writeFiles = setUpFixtureFiles();

const BOUNDARY = { type: 'MultiPolygon', coordinates: [[createRing(...CITY_BOUNDS)]] };
const DISTANT_BOUNDS = [135, 34, 135.1, 34.1] as const;

async function readLayer(layerId, ...features) {
  const file = await writeFiles({ 'zones.geojson': createCollection(...features) });
  const source = { file, valueAttribute: 'rank', valueMap: { 1: '0-0.5' } };
  return readHazardLayer(layerId, createLayerConfig(source), BOUNDARY);
}

it.each([
  [
    'an attribute that no feature has',
    createRectangle(CITY_BOUNDS, { depth: 1 }),
    /zones\.geojson: no feature has the attribute "rank"; attributes found: depth/,
  ],
  [
    'an unmapped code',
    createRectangle(CITY_BOUNDS, { rank: 9 }),
    /zones\.geojson: attribute "rank" has the value "9"/,
  ],
  [
    'no feature near the city',
    createRectangle(DISTANT_BOUNDS, { rank: 1 }),
    /zones\.geojson: has no feature near the city.*longitude 135\.000 to 135\.100.*CRS/,
  ],
  [
    'metres without a declared CRS',
    createRectangle([-16_000, -126_000, -15_900, -125_900], { rank: 1 }),
    /zones\.geojson: has no feature near the city.*-16000.*CRS/,
  ],
  [
    'latitude and longitude swapped',
    createRectangle([34.86, 138.315, 34.864, 138.321], { rank: 1 }),
    /zones\.geojson: has no feature near the city.*longitude 34\.860.*CRS/,
  ],
  [
    'lines in place of polygons',
    createLine(createRing(...CITY_BOUNDS), { rank: 1 }),
    /zones\.geojson: has a LineString feature; expected only polygons/,
  ],
])('names the file and the value for %s', async (_, feature, expectedMessage) => {
  await expect(readLayer('inundation', feature)).rejects.toThrow(expectedMessage);
});

it('refuses a cell with two corners swapped', async () => {
  const [southWest, southEast, northEast, northWest] = createRing(...CITY_BOUNDS);
  const cell = createPolygon([[southWest, southEast, northWest, northEast, southWest]], {
    rank: 1,
  });

  await expect(readLayer('inundation', cell)).rejects.toThrow(
    'zones.geojson: the ring at [138.315,34.86] crosses itself',
  );
});

it('refuses a zone source with no features', async () => {
  await expect(readLayer('inundation')).rejects.toThrow('zones.geojson: has no features');
});

it('refuses a filter that matches only features far from the city', async () => {
  const file = await writeFiles({
    'zones.geojson': createCollection(
      createRectangle(CITY_BOUNDS, { cityCode: 22999 }),
      createRectangle(DISTANT_BOUNDS, { cityCode: 22998 }),
    ),
  });
  const source = { file, value: '0-0.5', filter: { attribute: 'cityCode', values: ['22998'] } };

  await expect(readHazardLayer('inundation', createLayerConfig(source), BOUNDARY)).rejects.toThrow(
    /zones\.geojson: no feature near the city matches the filter.*22998/,
  );
});

it('leaves out zones far from the city', async () => {
  const { features } = await readLayer(
    'inundation',
    createRectangle(CITY_BOUNDS, { rank: 1 }),
    createRectangle(DISTANT_BOUNDS, { rank: 1 }),
  );

  expect(features).toHaveLength(1);
});

it('accepts a fault source with no fault near the city', async () => {
  const { features } = await readLayer(
    'active_fault',
    createLine(createRing(...DISTANT_BOUNDS), { rank: 'A' }),
  );

  expect(features).toEqual([]);
});

it('refuses polygons in a fault source', async () => {
  await expect(
    readLayer('active_fault', createRectangle(CITY_BOUNDS, { rank: 'A' })),
  ).rejects.toThrow('zones.geojson: has a Polygon feature; expected only lines');
});
