import path from 'node:path';

import { expect, it } from 'vitest';

import { createCityFiles, createLayerConfig } from '../../test/datapack/fixtureCity.js';
import { setUpFixtureFiles } from '../../test/datapack/gisFixtures.js';
import { readCityConfig } from './cityConfig.js';

const writeFiles = setUpFixtureFiles();

function createFloodConfig(source: object) {
  return {
    hazardLayers: { inundation: createLayerConfig({ file: 'boundary.geojson', ...source }) },
  };
}

it.each(['boundary.geojson', '.\\boundary.geojson'])(
  'resolves %s against the directory of city.json',
  async (boundaryFile) => {
    const file = await writeFiles(createCityFiles({ boundaryFile }));

    expect((await readCityConfig(file)).boundaryFile).toBe(
      path.join(path.dirname(file), 'boundary.geojson'),
    );
  },
);

it('reads the encoding Shift_JIS as CP932', async () => {
  const file = await writeFiles(
    createCityFiles(createFloodConfig({ value: '3-5', encoding: 'Shift_JIS' })),
  );

  expect((await readCityConfig(file)).hazardLayers.inundation.sources[0].encoding).toBe('CP932');
});

it.each([
  [
    'a missing file',
    createFloodConfig({ file: 'flood.shp', value: '3-5' }),
    'file "flood.shp" does not exist',
  ],
  ['a misspelt key', { hazardLayer: {} }, 'Unrecognized key: "hazardLayer"'],
  [
    'an unknown layer',
    { hazardLayers: { tsunami: {} } },
    'hazardLayers: Unrecognized key: "tsunami"',
  ],
  ['a short JMA area code', { jmaAreaCodes: ['22212'] }, 'jmaAreaCodes[0]: Expected 7 digits'],
  ['a swapped city hall', { cityHall: { lat: 138.3, lon: 34.8 } }, 'cityHall.lat: Too big'],
  [
    'a source with no value',
    createFloodConfig({}),
    'hazardLayers.inundation.sources[0]: Expected exactly one of "value" and "valueAttribute"',
  ],
  [
    "another layer's value",
    createFloodConfig({ value: 'landslide' }),
    'hazardLayers.inundation.sources[0].value: Unknown value "landslide"; expected 0-0.5, 0.5-3',
  ],
  [
    'an unknown value in valueMap',
    createFloodConfig({ valueAttribute: 'rank', valueMap: { A: '1-2' } }),
    'hazardLayers.inundation.sources[0].valueMap.A: Unknown value "1-2"',
  ],
])('refuses %s', async (_, configOverrides, expectedMessage) => {
  const file = await writeFiles(createCityFiles(configOverrides));

  await expect(readCityConfig(file)).rejects.toThrow(`city.json: ${expectedMessage}`);
});
