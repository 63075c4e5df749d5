import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import fc from 'fast-check';
import type { Polygon } from 'geojson';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { expect, it } from 'vitest';

import {
  createCoverage,
  createTestRouter,
  createWay,
  createZoneLayer,
  getCoordinate,
  type Offset,
  type Rectangle,
} from '../../test/fixtures/walkingNetwork.js';
import { sumStepCosts } from './edgeTraversal.js';
import type { RoutingProfile } from './hazardWeights.js';
import { getConsecutivePairs } from './planarGeometry.js';

// Streets lie on a 100 m grid, and zone borders and trip ends on a 5 m grid. The oracle can then
// use 5 m links of constant weight, with none of the router's geometry code.
const LINK_LENGTH_M = 5;
const GRID_LINES = [0, 100, 200, 300, 400];
const RUN_OPTIONS = { seed: 20270109, numRuns: 100 };

const ZONE_KINDS = [
  { layerId: 'inundation', level: 0, profile: 'flood', weight: 2 },
  { layerId: 'inundation', level: 1, profile: 'flood', weight: 6 },
  { layerId: 'inundation', level: 2, profile: 'flood', weight: 12 },
  { layerId: 'sediment_warning', level: 3, profile: 'sediment', weight: 6 },
  { layerId: 'sediment_special', level: 5, profile: 'sediment', weight: 20 },
] as const;

type Street = [start: Offset, end: Offset];

const ALL_STREETS = GRID_LINES.flatMap((line) =>
  getConsecutivePairs(GRID_LINES).flatMap(([min, max]): Street[] => [
    [
      [min, line],
      [max, line],
    ],
    [
      [line, min],
      [line, max],
    ],
  ]),
);

/** The southern row and every column, which keep the network connected. */
const isRequired = ([start, end]: Street) => start[0] === end[0] || start[1] === 0;

const zoneArbitrary = fc
  .tuple(fc.constantFrom(...ZONE_KINDS), fc.nat(36), fc.nat(36), fc.nat(20), fc.nat(20))
  .map(([kind, column, row, width, height]) => {
    const bounds = [column, row, column + width + 1, row + height + 1].map((cell) => cell * 10 - 5);
    return { ...kind, bounds: bounds as Rectangle };
  });

const endArbitrary = fc
  .tuple(fc.constantFrom(...GRID_LINES), fc.nat(80))
  .map(([x, linkIndex]): Offset => [x, linkIndex * LINK_LENGTH_M]);

const scenarioArbitrary = fc.record({
  streets: fc
    .subarray(ALL_STREETS.filter((street) => !isRequired(street)))
    .map((streets) => [...streets, ...ALL_STREETS.filter(isRequired)]),
  zones: fc.array(zoneArbitrary, { maxLength: 8 }),
  from: endArbitrary,
  to: endArbitrary,
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function setUpScenario({ streets, zones, from, to }: Scenario, coverageMaxX = 600) {
  const layers = zones.map((zone) => ({
    ...createZoneLayer(zone.layerId, zone.level, zone.bounds),
    coverage: createCoverage([-100, -100, coverageMaxX, 600]),
  }));
  const router = createTestRouter(
    streets.map((street) => createWay(street.join(' '))),
    layers,
  );
  return { layers, router, walk: { from: getCoordinate(...from), to: getCoordinate(...to) } };
}

function findOracleCost({ streets, zones, from, to }: Scenario, profile: RoutingProfile) {
  const graph = createGraph<undefined, number>();
  for (const [start, end] of streets) {
    const getOffset = (distanceM: number) =>
      start.map((value, axis) => value + Math.sign(end[axis] - value) * distanceM);
    for (let distanceM = 0; distanceM < 100; distanceM += LINK_LENGTH_M) {
      const [x, y] = getOffset(distanceM + LINK_LENGTH_M / 2);
      const weights = zones
        .filter((zone) => zone.profile === profile)
        .filter(
          ({ bounds: [minX, minY, maxX, maxY] }) => x > minX && x < maxX && y > minY && y < maxY,
        )
        .map((zone) => zone.weight);
      graph.addLink(
        getOffset(distanceM).join(),
        getOffset(distanceM + LINK_LENGTH_M).join(),
        LINK_LENGTH_M * Math.max(1, ...weights),
      );
    }
  }
  const nodes = aStar(graph, { distance: (_start, _end, link) => link.data }).find(
    from.join(),
    to.join(),
  );
  return getConsecutivePairs(nodes)
    .map(([start, end]) => graph.getLink(start.id, end.id) ?? graph.getLink(end.id, start.id))
    .reduce((sum, link) => sum + link!.data, 0);
}

it.each([undefined, 'flood', 'sediment'] as const)(
  'finds the same cost as ngraph.path when avoidHazardType is %s',
  (avoidHazardType) => {
    const profile = avoidHazardType ?? 'shortest';
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const { router, walk } = setUpScenario(scenario);

        const steps = router.findSteps({ ...walk, avoidHazardType })!;

        // Costs are multiples of 5, and rounding coordinates to 1 cm changes them by less than 0.5.
        expect(sumStepCosts(steps, profile)).toBeCloseTo(findOracleCost(scenario, profile), 0);
      }),
      RUN_OPTIONS,
    );
  },
);

const offStreetEndArbitrary = fc
  .tuple(fc.integer({ min: -60, max: 460 }), fc.integer({ min: -60, max: 460 }))
  .map(([x, y]) => getCoordinate(x + 0.5, y + 0.25));
const offStreetWalkArbitrary = fc.record({
  from: offStreetEndArbitrary,
  to: offStreetEndArbitrary,
});

it.each(['flood', 'sediment'] as const)(
  'never increases weighted exposure by avoiding %s, wherever the coverage ends',
  (avoidHazardType) => {
    fc.assert(
      fc.property(
        scenarioArbitrary,
        offStreetWalkArbitrary,
        fc.nat(600),
        (scenario, walk, coverageMaxX) => {
          const { router } = setUpScenario(scenario, coverageMaxX);

          const [shortestExposure, avoidingExposure] = [walk, { ...walk, avoidHazardType }]
            .map((query) => router.findSteps(query)!)
            .map((steps) => sumStepCosts(steps, avoidHazardType) - sumStepCosts(steps, 'shortest'));

          expect(avoidingExposure).toBeLessThanOrEqual(shortestExposure + 1e-6);
        },
      ),
      RUN_OPTIONS,
    );
  },
);

it('reports a part of the path in a layer exactly when Turf finds its midpoint in a zone', () => {
  fc.assert(
    fc.property(scenarioArbitrary, offStreetWalkArbitrary, (scenario, walk) => {
      const { router, layers } = setUpScenario(scenario);

      const { path, hazardSegments } = router.findRoute(walk)!;

      for (const [index, [start, end]] of getConsecutivePairs(path).entries()) {
        if (distance([start.lon, start.lat], [end.lon, end.lat]) === 0) continue;
        const midpoint = [(start.lon + end.lon) / 2, (start.lat + end.lat) / 2];
        const expected = layers.filter((layer) =>
          booleanPointInPolygon(midpoint, layer.features[0].geometry as Polygon),
        );
        const reported = hazardSegments.filter(
          (segment) => segment.startIndex <= index && index < segment.endIndex,
        );
        expect(new Set(reported.map((segment) => segment.layerId))).toEqual(
          new Set(expected.map((layer) => layer.id)),
        );
      }
    }),
    RUN_OPTIONS,
  );
});

it('reports the haversine length of its path as distanceM', () => {
  fc.assert(
    fc.property(scenarioArbitrary, offStreetWalkArbitrary, (scenario, walk) => {
      const { path, distanceM } = setUpScenario(scenario).router.findRoute(walk)!;

      const pathLengthM = getConsecutivePairs(path.map(({ lat, lon }) => [lon, lat])).reduce(
        (sum, [start, end]) => sum + distance(start, end, { units: 'meters' }),
        0,
      );
      expect(Math.abs(distanceM - pathLengthM)).toBeLessThan(0.6);
    }),
    RUN_OPTIONS,
  );
});
