import { describe, expect, it } from 'vitest';

import {
  createCoverage,
  createTestRouter,
  createWay,
  createZoneLayer,
  getCoordinate,
  type Rectangle,
} from '../../test/fixtures/walkingNetwork.js';

const STREET = createWay('-50,0 0,0 400,0 450,0');
const WALK = { from: getCoordinate(0, 0), to: getCoordinate(400, 0) };

/** Covers 100 m of `STREET`. */
const ZONE: Rectangle = [150, -10, 250, 10];

/** Joins the ends of `WALK`, clear of `ZONE`. */
function createDetour(extraDistanceM: number) {
  return createWay(`0,0 0,${extraDistanceM / 2} 400,${extraDistanceM / 2} 400,0`);
}

describe('snapping', () => {
  it('joins the nearest point of an edge and counts both connectors', () => {
    const route = createTestRouter([STREET]).findRoute({
      from: getCoordinate(100, 30),
      to: getCoordinate(300, -20),
    });

    expect(route).toEqual({
      distanceM: 250,
      durationS: 250,
      path: [
        getCoordinate(100, 30),
        getCoordinate(100, 0),
        getCoordinate(300, 0),
        getCoordinate(300, -20),
      ],
      hazardSegments: [],
    });
  });

  it('walks against the direction of a way', () => {
    const router = createTestRouter([createWay('0,0 100,0 100,100', { oneway: 'yes' })]);

    const route = router.findRoute({ from: getCoordinate(100, 60), to: getCoordinate(30, 0) });

    expect(route?.path).toEqual([
      getCoordinate(100, 60),
      getCoordinate(100, 0),
      getCoordinate(30, 0),
    ]);
  });

  it('prefers the nearest edge to one whose bounding box contains the point', () => {
    const router = createTestRouter([createWay('400,400 0,0 0,-10 400,-10')]);

    const route = router.findRoute({ from: getCoordinate(300, 10), to: getCoordinate(400, -10) });

    expect(route?.distanceM).toBe(120);
  });

  it('ignores a nearer way that is not connected to the network', () => {
    const router = createTestRouter([createWay('90,40 95,40 100,40 105,40 110,40 115,40'), STREET]);

    expect(router.findRoute({ ...WALK, from: getCoordinate(100, 41) })?.distanceM).toBe(341);
  });

  it('accepts an end 499 m from the network', () => {
    expect(
      createTestRouter([STREET]).findRoute({ ...WALK, to: getCoordinate(400, 499) })?.distanceM,
    ).toBe(899);
  });

  it.each(['from', 'to'])('finds no route when "%s" is 501 m from the network', (end) => {
    expect(
      createTestRouter([STREET]).findRoute({ ...WALK, [end]: getCoordinate(200, 501) }),
    ).toBeNull();
  });

  it('gives a distance of 0 from a point to itself', () => {
    const point = getCoordinate(100, 30);

    expect(createTestRouter([STREET]).findRoute({ from: point, to: point })).toMatchObject({
      distanceM: 0,
      path: [point, point],
    });
  });
});

describe('avoidance', () => {
  const ZONE_CASES = [
    { avoidHazardType: 'flood', layerId: 'inundation', level: 0, limitM: 100 },
    { avoidHazardType: 'flood', layerId: 'inundation', level: 1, limitM: 500 },
    { avoidHazardType: 'flood', layerId: 'inundation', level: 2, limitM: 1100 },
    { avoidHazardType: 'flood', layerId: 'inundation', level: 3, limitM: 1900 },
    { avoidHazardType: 'flood', layerId: 'inundation', level: 5, limitM: 1900 },
    { avoidHazardType: 'sediment', layerId: 'sediment_warning', level: 3, limitM: 500 },
    { avoidHazardType: 'sediment', layerId: 'sediment_special', level: 5, limitM: 1900 },
  ] as const;

  it.each(ZONE_CASES)(
    'detours up to $limitM m around 100 m of $layerId at level $level',
    ({ avoidHazardType, layerId, level, limitM }) => {
      const layers = [createZoneLayer(layerId, level, ZONE)];

      const distances = [limitM - 10, limitM + 10].map(
        (extraDistanceM) =>
          createTestRouter([STREET, createDetour(extraDistanceM)], layers).findRoute({
            ...WALK,
            avoidHazardType,
          })?.distanceM,
      );

      expect(distances).toEqual([400 + limitM - 10, 400]);
    },
  );

  it.each([undefined, 'sediment'] as const)(
    'crosses a flood zone when avoidHazardType is %s',
    (avoidHazardType) => {
      const router = createTestRouter(
        [STREET, createDetour(60)],
        [createZoneLayer('inundation', 3, ZONE)],
      );

      expect(router.findRoute({ ...WALK, avoidHazardType })?.distanceM).toBe(400);
    },
  );

  it('leaves an edge to avoid a zone between two points on that edge', () => {
    const router = createTestRouter(
      [STREET, createDetour(60)],
      [createZoneLayer('inundation', 3, ZONE)],
    );

    const route = router.findRoute({
      from: getCoordinate(100, 0),
      to: getCoordinate(300, 0),
      avoidHazardType: 'flood',
    });

    expect(route).toMatchObject({ distanceM: 660, hazardSegments: [] });
  });

  it('leads out of a zone by the nearer side when the start is inside it', () => {
    const router = createTestRouter(
      [STREET, createDetour(60)],
      [createZoneLayer('inundation', 3, ZONE)],
    );

    const route = router.findRoute({
      ...WALK,
      from: getCoordinate(160, 0),
      avoidHazardType: 'flood',
    });

    expect(route?.hazardSegments).toEqual([
      { layerId: 'inundation', startIndex: 0, endIndex: 1, distanceM: 10 },
    ]);
  });

  it.each([
    { tags: { tunnel: 'yes' }, lengthM: 30, avoidHazardType: 'flood', expected: 1400 },
    { tags: { layer: '-1' }, lengthM: 30, avoidHazardType: 'flood', expected: 1400 },
    { tags: { tunnel: 'yes' }, lengthM: 30, avoidHazardType: 'sediment', expected: 400 },
    { tags: { tunnel: 'building_passage' }, lengthM: 30, avoidHazardType: 'flood', expected: 400 },
    { tags: { tunnel: 'yes' }, lengthM: 300, avoidHazardType: 'flood', expected: 400 },
  ] as const)(
    'walks $expected m with $lengthM m of $tags when avoiding $avoidHazardType',
    ({ tags, lengthM, avoidHazardType, expected }) => {
      const router = createTestRouter([
        createWay(`0,0 ${lengthM},0`, tags),
        createWay(`${lengthM},0 400,0`),
        createDetour(1000),
      ]);

      expect(router.findRoute({ ...WALK, avoidHazardType })?.distanceM).toBe(expected);
    },
  );

  it('treats a long tunnel that touches a flood zone as an underpass', () => {
    const router = createTestRouter(
      [createWay('0,0 400,0', { tunnel: 'yes' }), createDetour(1000)],
      [createZoneLayer('inundation', 0, ZONE)],
    );

    expect(router.findRoute({ ...WALK, avoidHazardType: 'flood' })?.distanceM).toBe(1400);
  });
});

describe.each([
  { avoidHazardType: 'flood', layerId: 'inundation', level: 1 },
  { avoidHazardType: 'sediment', layerId: 'sediment_warning', level: 3 },
] as const)(
  '$avoidHazardType avoidance at the edge of the coverage',
  ({ avoidHazardType, layerId, level }) => {
    function findDistanceM(ways, coverageBounds: Rectangle) {
      const layer = {
        ...createZoneLayer(layerId, level, ZONE),
        coverage: createCoverage(coverageBounds),
      };
      return createTestRouter(ways, [layer]).findRoute({ ...WALK, avoidHazardType })?.distanceM;
    }

    it('does not exchange a zone for a longer street with no data', () => {
      expect(findDistanceM([STREET, createDetour(60)], [-100, -100, 500, 20])).toBe(400);
    });

    it('prefers a detour with data to a shorter one without', () => {
      const ways = [STREET, createDetour(60), createWay('0,0 0,-80 400,-80 400,0')];

      expect(findDistanceM(ways, [-100, -100, 500, 20])).toBe(560);
    });

    it('does not detour around the part of the shortest route that has no data', () => {
      const ways = [createDetour(60), createWay('0,0 0,-80 400,-80 400,0')];

      expect(findDistanceM(ways, [-100, -100, 500, 20])).toBe(460);
    });
  },
);

describe('hazardSegments', () => {
  it('starts and ends at path points on the border of the zone', () => {
    const route = createTestRouter([STREET], [createZoneLayer('inundation', 1, ZONE)]).findRoute(
      WALK,
    );

    expect(route).toMatchObject({
      path: [WALK.from, getCoordinate(150, 0), getCoordinate(250, 0), WALK.to],
      hazardSegments: [{ layerId: 'inundation', startIndex: 1, endIndex: 2, distanceM: 100 }],
    });
  });

  it('joins adjacent depth classes', () => {
    const layers = [
      createZoneLayer('inundation', 1, ZONE),
      createZoneLayer('inundation', 2, [250, -10, 300, 10]),
    ];

    expect(createTestRouter([STREET], layers).findRoute(WALK)?.hazardSegments).toEqual([
      { layerId: 'inundation', startIndex: 1, endIndex: 3, distanceM: 150 },
    ]);
  });

  it('leaves out a hole in a zone', () => {
    const layer = createZoneLayer('inundation', 1, ZONE, [170, -5, 200, 5]);

    expect(createTestRouter([STREET], [layer]).findRoute(WALK)?.hazardSegments).toMatchObject([
      { distanceM: 20 },
      { distanceM: 50 },
    ]);
  });

  it('lists overlapping layers separately, in walking order', () => {
    const layers = [
      createZoneLayer('inundation', 1, ZONE),
      createZoneLayer('sediment_special', 5, [100, -10, 180, 10]),
    ];

    expect(createTestRouter([STREET], layers).findRoute(WALK)?.hazardSegments).toEqual([
      { layerId: 'sediment_special', startIndex: 1, endIndex: 3, distanceM: 80 },
      { layerId: 'inundation', startIndex: 2, endIndex: 4, distanceM: 100 },
    ]);
  });

  it('includes a zone that only a connector crosses', () => {
    const router = createTestRouter(
      [STREET],
      [createZoneLayer('sediment_warning', 3, [50, 20, 150, 90])],
    );

    expect(router.findRoute({ ...WALK, from: getCoordinate(100, 50) })?.hazardSegments).toEqual([
      { layerId: 'sediment_warning', startIndex: 0, endIndex: 1, distanceM: 30 },
    ]);
  });

  it('ignores the earthquake layers', () => {
    const router = createTestRouter([STREET], [createZoneLayer('liquefaction', 3, ZONE)]);

    expect(router.findRoute(WALK)?.hazardSegments).toEqual([]);
  });
});
