import { computeBearingDeg, computeDestination, computeDistanceM } from '@/domain/geo/geodesy';

import {
  createPoint,
  createPositionFix,
  createWalkingRoute,
  TEST_POSITION,
} from '../../../test/factories';
import {
  computeRemainingDurationS,
  computeRouteProgress,
  listSegmentsAhead,
} from './routeProgress';

const CORNER = createPoint(100);
const NORTH_THEN_EAST = [TEST_POSITION, CORNER, computeDestination(CORNER, 90, 100)];

const computeProgressAt = (path, position) =>
  computeRouteProgress(path, createPositionFix(position));

describe('computeRouteProgress', () => {
  it('measures the remaining distance along the path', () => {
    expect(computeProgressAt(NORTH_THEN_EAST, createPoint(30)).remainingM).toBeCloseTo(170, 0);
  });

  it('includes the way back to the path in the remaining distance', () => {
    const { remainingM } = computeProgressAt(NORTH_THEN_EAST, createPoint(40, 270));
    expect(remainingM).toBeCloseTo(240, 0);
  });

  it.each([
    [49, 8, false],
    [51, 8, true],
    [51, null, true],
    [99, 100, false],
    [101, 100, true],
  ])('%d m from the path with accuracyM %s, isOffRoute is %s', (distanceM, accuracyM, expected) => {
    const fix = createPositionFix({ ...createPoint(distanceM, 270), accuracyM });
    expect(computeRouteProgress(NORTH_THEN_EAST, fix).isOffRoute).toBe(expected);
  });

  it('keeps the waypoint on this street 10 m before a corner', () => {
    const { waypoint } = computeProgressAt(NORTH_THEN_EAST, createPoint(90));
    expect(computeDistanceM(waypoint, CORNER)).toBeCloseTo(0);
  });

  it('puts the waypoint on the next street at a corner', () => {
    const { waypoint } = computeProgressAt(NORTH_THEN_EAST, CORNER);
    expect(computeBearingDeg(CORNER, waypoint)).toBeCloseTo(90, 0);
  });

  it.each([
    [90, 'right'],
    [270, 'left'],
  ])('reports a turn from north to %d° as %s', (bearingDeg, side) => {
    const path = [TEST_POSITION, CORNER, computeDestination(CORNER, bearingDeg, 100)];
    expect(computeProgressAt(path, createPoint(60)).nextTurn).toEqual({
      side,
      distanceM: expect.closeTo(40, 0),
    });
  });

  it('reports no turn that is more than 50 m ahead', () => {
    expect(computeProgressAt(NORTH_THEN_EAST, createPoint(40)).nextTurn).toBeNull();
  });

  it('does not take a repeated vertex for a turn', () => {
    const path = [TEST_POSITION, TEST_POSITION, createPoint(40, 90), createPoint(40, 90)];
    expect(computeProgressAt(path, TEST_POSITION).nextTurn).toBeNull();
  });
});

describe('listSegmentsAhead', () => {
  const route = createWalkingRoute({
    path: NORTH_THEN_EAST,
    hazardSegments: [
      { layerId: 'sediment_special', startIndex: 0, endIndex: 1, distanceM: 100 },
      { layerId: 'sediment_warning', startIndex: 0, endIndex: 2, distanceM: 200 },
      { layerId: 'inundation', startIndex: 1, endIndex: 2, distanceM: 100 },
    ],
  });

  it.each([
    ['before', createPoint(70), [30, 130, 100]],
    ['after', computeDestination(CORNER, 90, 40), [60, 60]],
  ])('gives the lengths that remain %s the corner', (_description, position, expected) => {
    const segments = listSegmentsAhead(route, position);
    expect(segments.map(({ distanceM }) => Math.round(distanceM))).toEqual(expected);
  });
});

describe('computeRemainingDurationS', () => {
  it.each([
    [{ distanceM: 400, durationS: 800 }, 200],
    [{ distanceM: 0, durationS: 0 }, 0],
  ])('for 100 m of %o is %d s', (overrides, expected) => {
    expect(computeRemainingDurationS(createWalkingRoute(overrides), 100)).toBe(expected);
  });
});
