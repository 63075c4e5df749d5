import { createCollection, createRectangle, createRing, formatOsm } from './gisFixtures.js';

/** About 550 m by 450 m, inside mesh 52382235. */
export const CITY_BOUNDS = [138.315, 34.86, 138.321, 34.864] as const;

export function createLayerConfig(...sources: object[]) {
  return { dataYear: 2024, attribution: '試験県', sources };
}

export function formatShelterList(...names: string[]) {
  const rows = names.map((name, index) => `${name},本町${index + 1},34.86${index + 1},138.317`);
  return ['名称,住所,緯度,経度', ...rows].join('\n');
}

/** The files of a minimal city, city.json first. */
export function createCityFiles(configOverrides = {}, fileOverrides = {}) {
  return {
    'city.json': {
      name: { ja: '試験市', en: 'Shiken' },
      jmaAreaCodes: ['0199900'],
      cityHall: { lat: 34.862, lon: 138.318 },
      boundaryFile: 'boundary.geojson',
      baseMap: { osmFile: 'streets.osm', attribution: '© OpenStreetMap contributors' },
      facilitySources: [{ file: 'shelters.csv', type: 'shelter', attribution: '試験市' }],
      ...configOverrides,
    },
    'boundary.geojson': createCollection(createRectangle(CITY_BOUNDS)),
    'streets.osm': formatOsm([
      { tags: { highway: 'residential' }, positions: createRing(138.316, 34.861, 138.32, 34.863) },
    ]),
    'shelters.csv': formatShelterList('東小学校'),
    ...fileOverrides,
  };
}
