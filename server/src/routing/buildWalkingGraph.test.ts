import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { createTestRouter, createWay, getCoordinate } from '../../test/fixtures/walkingNetwork.js';
import { readOsmFeatures, selectHighways } from '../pack-builder/gis/readOsmFeatures.js';
import { createWalkingGraph } from './buildWalkingGraph.js';

const OSM_FILE = fileURLToPath(new URL('../../test/fixtures/walking-access.osm', import.meta.url));
const WALK = { from: { lat: 35, lon: 138 }, to: { lat: 35, lon: 138.001 } };

async function createRouterFromOsmFile() {
  return createTestRouter(selectHighways(await readOsmFeatures(OSM_FILE)));
}

it('leaves out the ways of an .osm file that pedestrians may not use', async () => {
  const router = await createRouterFromOsmFile();

  expect(router.findRoute(WALK)?.path).toEqual([
    WALK.from,
    { lat: 35.0005, lon: 138.0005 },
    WALK.to,
  ]);
});

it('replaces the underpass of an .osm file with a foot=yes way when avoiding flood', async () => {
  const router = await createRouterFromOsmFile();

  expect(router.findRoute({ ...WALK, avoidHazardType: 'flood' })?.path).toEqual([
    WALK.from,
    { lat: 35.0006, lon: 138.0005 },
    WALK.to,
  ]);
});

it('makes no junction where a bridge crosses a street without a common node', () => {
  const router = createTestRouter([
    createWay('0,0 200,0 200,100 100,100'),
    createWay('100,100 100,-100', { bridge: 'yes' }),
  ]);

  expect(
    router.findRoute({ from: getCoordinate(0, 0), to: getCoordinate(100, -100) })?.distanceM,
  ).toBe(600);
});

it('rejects an extract with no walkable way', () => {
  const ways = [createWay('0,0 100,0', { highway: 'motorway' })];

  expect(() => createWalkingGraph({ ways, hazardLayers: [] })).toThrow(
    'baseMap.osmFile has no walkable way',
  );
});
