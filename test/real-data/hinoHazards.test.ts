import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { DataPack } from '@/types/dataPack';

import { installRealPack, readRealData } from './realCities';

const INTENSITY_LOWER_BOUNDS = [
  [6.5, '7'],
  [6, '6+'],
  [5.5, '6-'],
  [5, '5+'],
  [4.5, '5-'],
  [3.5, '4'],
];
const PL_UPPER_BOUNDS = [
  [0, 'very_low'],
  [5, 'low'],
  [15, 'high'],
  [Infinity, 'very_high'],
];

const classifyIntensity = (intensity) =>
  INTENSITY_LOWER_BOUNDS.find(([bound]) => intensity >= bound)[1];
const classifyLiquefaction = (pl) => PL_UPPER_BOUNDS.find(([bound]) => pl <= bound)[1];

function listCellsInCity() {
  const boundaries = readRealData('hino/boundary.geojson').features;
  return readRealData('hino/hazards/quake-liquefaction-250m.geojson')
    .features.map(({ properties, geometry }) => {
      const [corner, , oppositeCorner] = geometry.coordinates[0];
      return {
        ...properties,
        lon: (corner[0] + oppositeCorner[0]) / 2,
        lat: (corner[1] + oppositeCorner[1]) / 2,
      };
    })
    .filter(({ lat, lon }) =>
      boundaries.some((boundary) => booleanPointInPolygon([lon, lat], boundary)),
    );
}

let pack: DataPack;

beforeAll(async () => {
  pack = await installRealPack('hino');
});

async function queryLayer(layerId, point) {
  return (await pack.hazardReader.queryPoint(point)).find((result) => result.layerId === layerId);
}

it.each([
  ['seismic_intensity', 'intensity', classifyIntensity],
  ['liquefaction', 'pl', classifyLiquefaction],
])(
  'matches %s at the centre of every mesh cell in Hino',
  async (layerId, attribute, classifyValue) => {
    const cells = listCellsInCity();

    const results = await Promise.all(cells.map((cell) => queryLayer(layerId, cell)));

    expect(cells.length).toBeGreaterThan(400);
    expect(results.map((result) => result.classes?.[0].value ?? result.status)).toEqual(
      cells.map((cell) => (cell[attribute] === null ? 'noData' : classifyValue(cell[attribute]))),
    );
  },
);

it('finds the Tachikawa fault, and no other, within 500 m of a cell in Hino', async () => {
  const results = await Promise.all(
    listCellsInCity().map((cell) => queryLayer('active_fault', cell)),
  );

  const faultNames = results.flatMap(({ fault }) => (fault ? [fault.name] : []));
  expect([...new Set(faultNames)]).toEqual(['Tachikawa']);
});

it('has no sediment data in Hino, which publishes none', async () => {
  expect(await queryLayer('sediment_warning', pack.manifest.cityHall)).toMatchObject({
    status: 'noData',
  });
});
