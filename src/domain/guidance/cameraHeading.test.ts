import * as fc from 'fast-check';

import { computeAngleDifference, convertToRadians } from '@/domain/geo/angles';

import { computeCameraHeadingDeg, isFieldDisturbed } from './cameraHeading';

function rotatePair(first, second, angleDeg) {
  const angleRad = convertToRadians(angleDeg);
  return [
    first * Math.cos(angleRad) - second * Math.sin(angleRad),
    first * Math.sin(angleRad) + second * Math.cos(angleRad),
  ];
}

/** The zero pose is upright in portrait, with the rear camera facing magnetic north. */
function convertToDeviceFrame({ north, up }, { headingDeg = 0, pitchDeg = 0, rollDeg = 0 }) {
  const [right, levelForward] = rotatePair(0, north, headingDeg);
  const [forward, top] = rotatePair(levelForward, up, -pitchDeg);
  const [x, y] = rotatePair(right, top, rollDeg);
  return { x, y, z: -forward };
}

function createSample(pose) {
  return {
    gravity: convertToDeviceFrame({ north: 0, up: -9.81 }, pose),
    magneticField: convertToDeviceFrame({ north: 30, up: -35 }, pose),
  };
}

describe('computeCameraHeadingDeg', () => {
  it('is east for an upright phone with north on its left', () => {
    const sample = { gravity: { x: 0, y: -9.8, z: 0 }, magneticField: { x: -30, y: -35, z: 0 } };
    expect(computeCameraHeadingDeg(sample, 0)).toBeCloseTo(90);
  });

  it.each([0, 45, 90, 180, -90])('is the same when the phone is rolled by %d°', (rollDeg) => {
    expect(computeCameraHeadingDeg(createSample({ headingDeg: 200, rollDeg }), 0)).toBeCloseTo(200);
  });

  it('is within 1° on generated poses', () => {
    const poses = fc.record({
      headingDeg: fc.integer({ min: 0, max: 359 }),
      pitchDeg: fc.integer({ min: -69, max: 69 }),
      rollDeg: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(poses, (pose) => {
        const headingDeg = computeCameraHeadingDeg(createSample(pose), 0) ?? NaN;
        expect(Math.abs(computeAngleDifference(pose.headingDeg, headingDeg))).toBeLessThan(1);
      }),
      { seed: 4, numRuns: 1_000 },
    );
  });

  it('adds the declination', () => {
    expect(computeCameraHeadingDeg(createSample({ headingDeg: 3 }), -8)).toBeCloseTo(355);
  });

  it.each([-90, -71, 71])('is null when the camera is pitched by %d°', (pitchDeg) => {
    expect(computeCameraHeadingDeg(createSample({ pitchDeg }), 0)).toBeNull();
  });

  it.each(['gravity', 'magneticField'])('is null when %s is zero', (vectorName) => {
    const sample = { ...createSample({}), [vectorName]: { x: 0, y: 0, z: 0 } };
    expect(computeCameraHeadingDeg(sample, 0)).toBeNull();
  });
});

describe('isFieldDisturbed', () => {
  it.each([
    [10, true],
    [46, false],
    [200, true],
  ])('at %d µT is %s', (x, expected) => {
    expect(isFieldDisturbed({ ...createSample({}), magneticField: { x, y: 0, z: 0 } })).toBe(
      expected,
    );
  });
});
