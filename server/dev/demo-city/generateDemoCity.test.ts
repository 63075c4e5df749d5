import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { readCityConfig } from '../../src/pack-builder/cityConfig.js';
import { selectHighways } from '../../src/pack-builder/gis/readOsmFeatures.js';
import { type City, readCity } from '../../src/pack-builder/readCity.js';
import type { WalkingRouter } from '../../src/routing/walkingRouter.js';
import { createTestRouter } from '../../test/fixtures/walkingNetwork.js';
import { DEMO_FILES } from './cityConfiguration.js';
import { generateDemoCity } from './generateDemoCity.js';

// The preview's position presets and the browser tests rely on the positions in this file.
const START = { lat: 34.4192, lon: 138.03 };
const NEAREST_SHELTER = { name: 'みなも中央小学校', lat: 34.417751, lon: 138.034323 };

let directory: string;
let city: City;
let facilities: City['facilityImport']['facilities'];
let router: WalkingRouter;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'shirube-demo-city-'));
  const configFile = await generateDemoCity({ outputDirectory: directory });
  city = await readCity(await readCityConfig(configFile), () => {});
  facilities = city.facilityImport.facilities;
  router = createTestRouter(selectHighways(city.baseMap.osmFeatures), city.hazardLayers);
});
afterAll(() => rm(directory, { recursive: true, force: true }));

async function hashFiles(cityDirectory: string) {
  const hash = createHash('sha256');
  for (const file of Object.values(DEMO_FILES))
    hash.update(await readFile(path.join(cityDirectory, file)));
  return hash.digest('hex');
}

it('writes the same files on every run', async () => {
  const outputDirectory = path.join(directory, 'second-run');

  await generateDemoCity({ outputDirectory });

  expect(await hashFiles(outputDirectory)).toBe(await hashFiles(directory));
});

it('writes facility lists that import without a rejection or warning', () => {
  expect(city.facilityImport).toMatchObject({
    acceptedRowCount: 150,
    rejectedRows: [],
    warnings: [],
  });
});

it('repeats no name within a facility type', () => {
  expect(new Set(facilities.map(({ type, name }) => `${type} ${name}`)).size).toBe(150);
});

it.each([
  ['市立図書館', { conditions: expect.stringContaining('2階以上') }],
  ['総合福祉会館', { isRestricted: true }],
  ['川端会館', { hazards: ['sediment', 'earthquake'] }],
])('limits the use of the shelter %s', (name, expected) => {
  expect(
    facilities.find((facility) => facility.type === 'shelter' && facility.name === name),
  ).toMatchObject(expected);
});

it('has features in all six layers', () => {
  expect(city.hazardLayers.filter((layer) => layer.features.length > 0)).toHaveLength(6);
});

it.each([
  { ...START, layerId: 'inundation', expected: '0.5-3' },
  { lat: 34.4119, lon: 138.0192, layerId: 'inundation', expected: '5-10' },
  { lat: 34.41928, lon: 138.04374, layerId: 'sediment_warning', expected: 'steep_slope' },
  { lat: 34.41973, lon: 138.04439, layerId: 'sediment_special', expected: 'steep_slope' },
])('has $layerId $expected at $lat, $lon', ({ lat, lon, layerId, expected }) => {
  const zones = city.hazardLayers
    .find((layer) => layer.id === layerId)!
    .features.filter(
      ({ geometry }) => geometry.type === 'Polygon' && booleanPointInPolygon([lon, lat], geometry),
    );

  expect(zones.map((zone) => zone.properties.value)).toEqual([expected]);
});

it('has the central primary school as the nearest shelter to the start position', () => {
  const getDistance = ({ lat, lon }: typeof START) => distance([lon, lat], [START.lon, START.lat]);

  const shelters = facilities
    .filter(({ type }) => type === 'shelter')
    .sort((first, second) => getDistance(first) - getDistance(second));

  expect(shelters[0]).toMatchObject(NEAREST_SHELTER);
});

it.each([
  { avoidHazardType: undefined, distanceM: 553, exposureM: 417.7 },
  { avoidHazardType: 'flood', distanceM: 615, exposureM: 207.9 },
] as const)(
  'has a $distanceM m walk to that shelter when avoidHazardType is $avoidHazardType',
  ({ avoidHazardType, distanceM, exposureM }) => {
    expect(router.findRoute({ from: START, to: NEAREST_SHELTER, avoidHazardType })).toMatchObject({
      distanceM,
      hazardSegments: [{ distanceM: exposureM }],
    });
  },
);

it('has a connected street within 100 m of every facility', () => {
  const connectorLengths = facilities.map(
    (to) => router.findSteps({ from: START, to })!.at(-1)!.distanceM,
  );

  expect(Math.max(...connectorLengths)).toBeLessThan(100);
});
