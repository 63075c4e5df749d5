import { expect, it } from 'vitest';

import { CITY_BOUNDS } from '../../../test/datapack/fixtureCity.js';
import { createRing, formatOsm, setUpFixtureFiles } from '../../../test/datapack/gisFixtures.js';
import { readBaseMapSource } from './readBaseMapSource.js';

const writeFiles = setUpFixtureFiles();

const BOUNDARY = { type: 'MultiPolygon', coordinates: [[createRing(...CITY_BOUNDS)]] };

function formatWay(tags: Record<string, string>, west: number, east: number) {
  return formatOsm([
    {
      tags,
      positions: [
        [west, 34.862],
        [east, 34.862],
      ],
    },
  ]);
}

async function readSource(osmXml: string) {
  return readBaseMapSource({ osmFile: await writeFiles({ 'streets.osm': osmXml }) }, BOUNDARY);
}

it('keeps every tag of a way', async () => {
  const tags = { highway: 'trunk', foot: 'no', 'name:en': '&quot;Bay&quot; Road' };

  const { osmFeatures } = await readSource(formatWay(tags, 138.316, 138.32));

  expect(osmFeatures).toMatchObject([
    { properties: { highway: 'trunk', foot: 'no', 'name:en': '"Bay" Road' } },
  ]);
});

it('limits a large extract to 10 km around the city', async () => {
  const { bounds } = await readSource(formatWay({ highway: 'trunk' }, 138.316, 139.5));

  expect(bounds.east).toBeCloseTo(138.431, 2);
});

it('refuses an extract of another region', async () => {
  await expect(readSource(formatWay({ highway: 'trunk' }, 135, 135.1))).rejects.toThrow(
    'streets.osm: has no way with a "highway" tag in the city',
  );
});

it('refuses a truncated extract', async () => {
  const osmXml = formatWay({ highway: 'trunk' }, 138.316, 138.32).replace(
    '</osm>',
    '<way id="2"><nd',
  );

  await expect(readSource(osmXml)).rejects.toThrow('streets.osm: cannot be read');
});
