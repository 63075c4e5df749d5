import type { DataPackManifest, HazardLayerId, ManifestLayer } from '@/types/api';

import { createBounds, createSquare, TEST_CITY_HALL, TEST_MESH_CODE, TEST_POSITION } from './geo';

const CITY_HALF_WIDTH_M = 2_000;
const BASE_MAP_HALF_WIDTH_M = 10_000;

function createSedimentColours(colour: string): Record<string, string> {
  return { steep_slope: colour, debris_flow: colour, landslide: colour };
}

/** `[value, colour]` pairs in ascending order of severity. */
const LEGENDS: Record<HazardLayerId, [string, string][]> = {
  sediment_warning: Object.entries(createSedimentColours('#FAE600')),
  sediment_special: Object.entries(createSedimentColours('#FA2800')),
  inundation: [
    ['0-0.5', '#F7F5A9'],
    ['0.5-3', '#FFD8C0'],
    ['3-5', '#FFB7B7'],
    ['5-10', '#FF9191'],
    ['10-20', '#F285C9'],
    ['20+', '#DC7ADC'],
  ],
  seismic_intensity: [
    ['4', '#FAE696'],
    ['5-', '#FFE600'],
    ['5+', '#FF9900'],
    ['6-', '#FF2800'],
    ['6+', '#A50021'],
    ['7', '#B40068'],
  ],
  liquefaction: [
    ['very_low', '#BFE0F2'],
    ['low', '#F7E58A'],
    ['high', '#F59E4B'],
    ['very_high', '#D1392B'],
  ],
  active_fault: [['active_fault', '#5B2A86']],
};

export function getHazardLevel(layerId: HazardLayerId, value: string): number {
  if (layerId === 'sediment_warning') return 3;
  if (layerId === 'sediment_special') return 5;
  if (layerId === 'inundation' && value === '5+') return 3;
  return LEGENDS[layerId].findIndex(([legendValue]) => legendValue === value);
}

export function createManifestLayer(
  id: HazardLayerId,
  overrides: Partial<ManifestLayer> = {},
): ManifestLayer {
  return {
    id,
    legend: LEGENDS[id].map(([value, colour]) => ({ value, colour, label: value })),
    dataYear: 2025,
    attribution: 'テスト県',
    coverage: 'boundary',
    ...overrides,
  };
}

/** By default a square city that reaches 2 km from `TEST_POSITION`, with all six layers. */
export function createManifest(overrides: Partial<DataPackManifest> = {}): DataPackManifest {
  return {
    formatVersion: 1,
    version: '20270401',
    date: '2027-04-01T00:00:00.000Z',
    cityName: { ja: 'テスト市', en: 'Test City' },
    cityHall: TEST_CITY_HALL,
    boundary: {
      type: 'MultiPolygon',
      coordinates: [createSquare(TEST_POSITION, CITY_HALF_WIDTH_M).coordinates],
    },
    isSampleData: false,
    magneticDeclinationDeg: 0,
    attributions: { baseMap: '© OpenStreetMap contributors', facilities: ['テスト市'] },
    baseMap: {
      bounds: createBounds(TEST_POSITION, BASE_MAP_HALF_WIDTH_M),
      detailedMeshCodes: [TEST_MESH_CODE],
    },
    layers: (Object.keys(LEGENDS) as HazardLayerId[]).map((id) => createManifestLayer(id)),
    ...overrides,
  };
}
