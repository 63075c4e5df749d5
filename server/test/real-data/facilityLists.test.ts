import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { parseCapacity } from '../../src/facilities/parseCapacity.js';
import { readFacilityFile } from '../../src/facilities/readFacilityFile.js';
import { readFacilitySources } from '../../src/facilities/readFacilitySources.js';
import { storeFacilities } from '../fixtures/storeFacilities.js';
import { setUpTestServer } from '../support/testServer.js';
import { readRealDataJson, REAL_DATA_DIRECTORY } from './realDataDirectory.js';

const expectedLists = readRealDataJson('facility-lists/expected.json').files;
const listWithoutCoordinates = expectedLists.find((list) => list.lat_column === null);

const readList = ({ file, kind = 'shelter' }) =>
  readFacilityFile({ file: join(REAL_DATA_DIRECTORY, 'facility-lists', file), type: kind });

async function importCity(cityName) {
  const sources = readRealDataJson(`${cityName}/city.json`).facilitySources.map((source) => ({
    ...source,
    file: join(REAL_DATA_DIRECTORY, cityName, source.file),
  }));
  return (await readFacilitySources(sources)).facilities;
}

describe.each(expectedLists.filter((list) => list !== listWithoutCoordinates))(
  '$file',
  (expected) => {
    it('gives the expected count, first row and last row', async () => {
      const { rows } = await readList(expected);
      expect([rows.length, rows.at(0), rows.at(-1)]).toMatchObject([
        expected.rows_with_usable_coordinates,
        expected.first_row,
        expected.last_row,
      ]);
    });

    it('rejects the rows without a name or usable coordinates', async () => {
      const { rejectedRows } = await readList(expected);
      expect(rejectedRows.map(({ rowNumber }) => rowNumber)).toEqual([
        ...expected.invalid_coordinates.map(({ row }) => row),
        ...expected.nameless_nonempty_rows,
      ]);
    });

    it('warns of the distant rows', async () => {
      const { warnings } = await readList(expected);
      expect(warnings.filter((warning) => warning.includes('median point'))).toEqual(
        expected.outlier_rows.map(({ row }) => expect.stringContaining(`row ${row}:`)),
      );
    });
  },
);

describe('the list without coordinates', () => {
  it('names the missing columns and the headers found', async () => {
    await expect(readList(listWithoutCoordinates)).rejects.toThrow(
      /missing latitude column.*missing longitude column.*headers found: "NO", "名称"/,
    );
  });

  it('has free-text capacities of which only a mistyped separator is left unread', () => {
    const differences = listWithoutCoordinates.capacity_examples
      .filter(({ text, capacity }) => parseCapacity(text) !== capacity)
      .map(({ row, text }) => ({ row, capacity: parseCapacity(text) }));
    expect(differences).toEqual([{ row: 516, capacity: null }]);
  });
});

it.each([
  ['gsi-sites-osaka.csv', 'tsunami', 2184],
  ['shelter-ichikawa.csv', 'inland_flood', 109],
  ['shelter-koya.csv', 'sediment', 32],
  ['shelter-saitama.csv', 'flood', 199],
  ['shelter-takamatsu.xlsx', 'tsunami', 164],
  ['shelter-yaizu.csv', 'sediment', 5],
])('%s designates for %s in %i rows', async (file, hazard, expectedCount) => {
  const { rows } = await readList({ file });
  expect(rows.filter((row) => row.hazards.includes(hazard))).toHaveLength(expectedCount);
});

it.each([
  ['shelter', '（県）焼津中央高等学校', ['earthquake']],
  ['shelter', '大島体育館', ['earthquake']],
  ['shelter', '大井川地域交流センター', []],
  ['emergency_shelter', '東益津小学校', ['sediment', 'tsunami']],
])("lists Yaizu's %s %s for %j", async (type, name, hazards) => {
  const facilities = await importCity('yaizu');
  expect(
    facilities.filter((facility) => facility.type === type && facility.name === name),
  ).toMatchObject([{ hazards }]);
});

it("says who may use each restricted shelter in Hino's lists", async () => {
  const restrictedShelters = (await importCity('hino')).filter(({ isRestricted }) => isRestricted);
  expect(restrictedShelters.map(({ conditions }) => conditions)).toEqual(
    Array(36).fill(expect.stringMatching(/^受入対象者：./)),
  );
});

describe('a second import of the same lists', () => {
  const server = setUpTestServer();

  it.each(['yaizu', 'hino'])('changes nothing in %s', async (cityName) => {
    const { ids } = await storeFacilities(server.context, await importCity(cityName));
    expect(await storeFacilities(server.context, await importCity(cityName))).toMatchObject({
      ids,
      addedCount: 0,
      changedCount: 0,
      removedCount: 0,
    });
  });
});
