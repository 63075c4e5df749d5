import { beforeAll, expect, it } from 'vitest';

import { readCurrentPack } from '../../src/datapack/packStore.js';
import type { Coordinate } from '../../src/geo/geo.schemas.js';
import { readWalkingGraph } from '../../src/routing/walkingGraph.js';
import { createWalkingRouter, type WalkingRouter } from '../../src/routing/walkingRouter.js';
import { getBuiltCity } from './builtCities.js';
import { readRealDataJson } from './realDataDirectory.js';

const CITY_HALL = { lat: 34.867221, lon: 138.322876 };
const LAYER_IDS = ['inundation', 'sediment_warning', 'sediment_special'];

let router: WalkingRouter;

beforeAll(async () => {
  const pack = await readCurrentPack(getBuiltCity('yaizu').dataDirectory);
  router = createWalkingRouter(await readWalkingGraph(pack!.directory));
});

function readExpectedValues<Value>(fileName: string): Value[] {
  return readRealDataJson(`yaizu/${fileName}`);
}

it("is within 5% of Valhalla's distance on at least 98 of 100 walks in Yaizu", async () => {
  const walks = readExpectedValues<{ from: Coordinate; to: Coordinate; distanceM: number }>(
    'expected-routes.json',
  );

  const errors = walks.map((walk) =>
    Math.abs(router.findRoute(walk)!.distanceM / walk.distanceM - 1),
  );

  expect(errors.filter((error) => error <= 0.05).length).toBeGreaterThanOrEqual(98);
});

it('starts each route in the layers that GEOS finds at its start point', async () => {
  const points = readExpectedValues<Coordinate & Record<string, unknown>>('expected-hazards.json');

  const results = points.flatMap((from) => {
    const segments = router.findRoute({ from, to: CITY_HALL })?.hazardSegments;
    if (!segments) return [];
    return {
      actual: segments
        .filter((segment) => segment.startIndex === 0)
        .map((segment) => segment.layerId),
      expected: LAYER_IDS.filter((layerId) => from[layerId]),
    };
  });

  expect(results.length).toBeGreaterThan(950);
  expect(results.map((result) => result.actual)).toEqual(results.map((result) => result.expected));
});
