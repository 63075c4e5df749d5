import { areaPathsD } from 'clipper2-ts';

import type { District } from './districts.js';
import { HILLS, PORT_BASIN, STATIONS, TOWN_CENTERS } from './layout.js';
import type { MapArea, MapFeatures, MapNode, Tags } from './osmDocument.js';
import { createWays } from './roadNetwork.js';
import {
  bufferLines,
  bufferRegion,
  clipLines,
  createRectangle,
  intersectRegions,
  type Region,
  splitRegion,
  subtractRegion,
} from './shapes.js';
import type { Terrain } from './terrain.js';

const MIN_LABELLED_DISTRICT_AREA_M2 = 40_000;
const PLATFORM_HALF_LENGTH_M = 90;

/** Returns the water, woods, riverbanks, stations and place labels. */
export function createLandscape(terrain: Terrain, districts: District[]): MapFeatures {
  const riverbed = intersectRegions(bufferLines([terrain.rivers[0]!.line], 70), terrain.land);
  const shore = intersectRegions(bufferLines([terrain.coastline], 46), terrain.land);
  const port = bufferRegion([PORT_BASIN.map(terrain.scalePoint)], 240);
  const beaches = subtractRegion(subtractRegion(shore, port), terrain.riverWater);
  return {
    nodes: createLabels(terrain, districts),
    ways: terrain.rivers.flatMap(({ name, line }) =>
      createWays(clipLines([line], terrain.land), { waterway: 'river', name }),
    ),
    areas: [
      ...createAreas(subtractRegion(bufferRegion(terrain.hills, -5), terrain.riverWater), {
        natural: 'wood',
      }),
      ...createAreas(subtractRegion(riverbed, terrain.riverWater), { landuse: 'grass' }),
      ...createAreas(beaches, { natural: 'beach' }),
      ...createAreas(terrain.riverWater, { natural: 'water', water: 'river' }),
      ...createAreas(createStationBuildings(terrain), { building: 'train_station' }),
    ],
  };
}

export function createAreas(region: Region, tags: Tags): MapArea[] {
  return splitRegion(region).map((polygon) => ({ polygon, tags }));
}

function createStationBuildings({ railway, scalePoint }: Terrain): Region {
  const reach = PLATFORM_HALF_LENGTH_M;
  const surroundings = STATIONS.map((station) => scalePoint(station.center)).map(({ x, y }) =>
    createRectangle(x - reach, y - reach, x + reach, y + reach),
  );
  return bufferLines(clipLines([railway], surroundings), 12);
}

function createLabels({ scalePoint }: Terrain, districts: District[]): MapNode[] {
  const namedFeatures = [
    ...TOWN_CENTERS.map((town) => ({ ...town, tags: { place: 'town' } })),
    ...HILLS.map((hill) => ({ ...hill, tags: { natural: 'peak' } })),
    ...STATIONS.map((station) => ({ ...station, tags: { railway: 'station' } })),
  ];
  return [
    { point: scalePoint([0, 0]), tags: { place: 'city', name: 'みなも市', 'name:en': 'Minamo' } },
    ...namedFeatures.flatMap(({ name, center, tags }) =>
      name ? { point: scalePoint(center), tags: { ...tags, name } } : [],
    ),
    ...districts
      .filter((district) => areaPathsD(district.region) > MIN_LABELLED_DISTRICT_AREA_M2)
      .map(({ center, name }) => ({ point: center, tags: { place: 'quarter', name } })),
  ];
}
