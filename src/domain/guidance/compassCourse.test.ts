import * as fc from 'fast-check';

import { computeDestination } from '@/domain/geo/geodesy';

import { createPositionFix, TEST_POSITION } from '../../../test/factories';
import { computeCompassCourse } from './compassCourse';

const STEP_M = 2;
const MAX_STEP_COUNT = 1_000;

function createPath(legs) {
  const path = [TEST_POSITION];
  for (const { bearingDeg, lengthM } of legs) {
    path.push(computeDestination(path.at(-1), bearingDeg, lengthM));
  }
  return path;
}

/** Returns each mode that occurs while walking wherever the arrow points. */
function followArrow(routePath) {
  const modes = new Set();
  let position = TEST_POSITION;
  for (let index = 0; index < MAX_STEP_COUNT && !modes.has('arrived'); index += 1) {
    const course = computeCompassCourse({
      fix: createPositionFix(position),
      positionStatus: 'current',
      target: routePath.at(-1),
      routePath,
    });
    modes.add(course.mode);
    position = computeDestination(position, course.bearingDeg, STEP_M);
  }
  return [...modes];
}

describe('following the arrow along a route', () => {
  it('arrives without leaving a generated route', () => {
    const leg = fc.record({
      bearingDeg: fc.integer({ min: -80, max: 80 }),
      lengthM: fc.integer({ min: 70, max: 200 }),
    });
    fc.assert(
      fc.property(fc.array(leg, { minLength: 1, maxLength: 6 }), (legs) => {
        expect(followArrow(createPath(legs))).toEqual(['onRoute', 'arrived']);
      }),
      { seed: 4, numRuns: 50 },
    );
  });

  it.each([3, 8, 15])('gets round a hairpin bend that is %d m wide', (widthM) => {
    const path = createPath([
      { bearingDeg: 0, lengthM: 100 },
      { bearingDeg: 90, lengthM: widthM },
      { bearingDeg: 180, lengthM: 200 },
    ]);
    expect(followArrow(path)).toEqual(['onRoute', 'arrived']);
  });
});
