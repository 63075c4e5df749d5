import { FLOOD_CLASSES } from './floodLayer.js';
import { CITY_HALL } from './layout.js';

const ATTRIBUTION = 'みなも市（架空のサンプルデータ）';

export const DEMO_FILES = {
  configuration: 'city.json',
  boundary: 'boundary.geojson',
  sea: 'sea.geojson',
  streets: 'streets.osm',
  shelters: 'facilities/shelters.csv',
  welfareShelters: 'facilities/welfare-shelters.csv',
  emergencySites: 'facilities/emergency-sites.csv',
  tsunamiBuildings: 'facilities/tsunami-buildings.csv',
  aeds: 'facilities/aeds.csv',
  flood: 'hazards/flood.geojson',
  sedimentWarning: 'hazards/sediment-warning.geojson',
  sedimentSpecial: 'hazards/sediment-special.geojson',
  earthquake: 'hazards/earthquake-250m.geojson',
  faults: 'hazards/active-faults.geojson',
};

function createLayer(
  dataYear: number,
  file: string,
  valueAttribute: string,
  valueMap?: Record<string, string>,
): object {
  return { dataYear, attribution: ATTRIBUTION, sources: [{ file, valueAttribute, valueMap }] };
}

const SEDIMENT_VALUES = {
  急傾斜地の崩壊: 'steep_slope',
  土石流: 'debris_flow',
  地すべり: 'landslide',
};
const FLOOD_VALUES = Object.fromEntries(
  FLOOD_CLASSES.map(({ value }, index) => [index + 1, value]),
);

/** The content of the demo city's `city.json`. */
export const DEMO_CITY_CONFIGURATION = {
  name: { ja: 'みなも市', en: 'Minamo' },
  isSampleData: true,
  // No real municipality has this code.
  jmaAreaCodes: ['2299900'],
  cityHall: CITY_HALL,
  boundaryFile: DEMO_FILES.boundary,
  baseMap: { osmFile: DEMO_FILES.streets, seaFile: DEMO_FILES.sea, attribution: '© みなも市' },
  facilitySources: [
    { file: DEMO_FILES.shelters, type: 'shelter' },
    { file: DEMO_FILES.welfareShelters, type: 'shelter' },
    { file: DEMO_FILES.emergencySites, type: 'emergency_shelter' },
    { file: DEMO_FILES.tsunamiBuildings, type: 'emergency_shelter', hazards: ['tsunami'] },
    { file: DEMO_FILES.aeds, type: 'aed' },
  ].map((source) => ({ ...source, attribution: ATTRIBUTION })),
  hazardLayers: {
    sediment_warning: createLayer(2025, DEMO_FILES.sedimentWarning, 'kind', SEDIMENT_VALUES),
    sediment_special: createLayer(2025, DEMO_FILES.sedimentSpecial, 'kind', SEDIMENT_VALUES),
    inundation: createLayer(2025, DEMO_FILES.flood, 'rank', FLOOD_VALUES),
    seismic_intensity: createLayer(2024, DEMO_FILES.earthquake, 'intensity'),
    liquefaction: createLayer(2024, DEMO_FILES.earthquake, 'pl'),
    active_fault: createLayer(2021, DEMO_FILES.faults, 'name'),
  },
};
