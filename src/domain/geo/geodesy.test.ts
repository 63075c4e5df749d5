import * as fc from 'fast-check';

import { computeAngleDifference } from './angles';
import { computeBearingDeg, computeDestination, computeDistanceM } from './geodesy';

const ORIGIN = { lat: 35, lon: 138 };

describe('computeDistanceM', () => {
  it.each([
    ['the same point', ORIGIN, ORIGIN, 0],
    ['one degree of latitude', ORIGIN, { lat: 36, lon: 138 }, 111_195],
    ['one degree of longitude at 60° north', { lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 55_597],
    ['a line across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
    ['antipodes', ORIGIN, { lat: -35, lon: -42 }, 20_015_087],
  ])('measures %s', (_name, from, to, expectedM) => {
    expect(computeDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });
});

describe('computeBearingDeg', () => {
  it.each([
    ['north', { lat: 35.001, lon: 138 }, 0],
    ['east', { lat: 35, lon: 138.001 }, 90],
    ['south', { lat: 34.999, lon: 138 }, 180],
    ['west', { lat: 35, lon: 137.999 }, 270],
  ])('gives the bearing of a point to the %s', (_name, to, expectedDeg) => {
    expect(computeBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg, 2);
  });
});

describe('computeDestination', () => {
  it('is the inverse of distance and bearing', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 1, max: 100_000 }),
        (bearingDeg, distanceM) => {
          const destination = computeDestination(ORIGIN, bearingDeg, distanceM);

          expect(computeDistanceM(ORIGIN, destination)).toBeCloseTo(distanceM, 3);
          expect(
            computeAngleDifference(bearingDeg, computeBearingDeg(ORIGIN, destination)),
          ).toBeCloseTo(0, 3);
        },
      ),
      { seed: 1 },
    );
  });
});
