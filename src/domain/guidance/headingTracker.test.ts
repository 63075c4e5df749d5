import { createPositionFix } from '../../../test/factories';
import { createHeadingTracker } from './headingTracker';

function createTracker(magneticHeadingDeg, declinationDeg = 0) {
  const tracker = createHeadingTracker(declinationDeg);
  tracker.addSample({ magneticHeadingDeg, accuracyGrade: 3 });
  return tracker;
}

function addFixes(tracker, fixCount, overrides) {
  for (let index = 0; index < fixCount; index += 1) {
    tracker.addFix(createPositionFix({ speedMps: 1.2, ...overrides }));
  }
}

describe('createHeadingTracker', () => {
  it('adds a westward declination across north', () => {
    expect(createTracker(3, -8).getHeadingDeg()).toBe(355);
  });

  it('converges on the GPS course while walking', () => {
    const tracker = createTracker(90);
    addFixes(tracker, 30, { courseDeg: 120 });
    expect(tracker.getHeadingDeg()).toBeCloseTo(120, 0);
  });

  it('corrects along the shorter arc across north', () => {
    const tracker = createTracker(350);
    addFixes(tracker, 1, { courseDeg: 10 });
    expect(tracker.getHeadingDeg()).toBeCloseTo(354);
  });

  it('follows a turn at once and keeps the correction', () => {
    const tracker = createTracker(90);
    addFixes(tracker, 30, { courseDeg: 120 });
    tracker.addSample({ magneticHeadingDeg: 180, accuracyGrade: 3 });
    expect(tracker.getHeadingDeg()).toBeCloseTo(210, 0);
  });

  it('returns to the sensor heading after the user stops', () => {
    const tracker = createTracker(90);
    addFixes(tracker, 30, { courseDeg: 120 });
    addFixes(tracker, 30, { courseDeg: 120, speedMps: 0 });
    expect(tracker.getHeadingDeg()).toBeCloseTo(90, 0);
  });

  it.each([{ speedMps: 0.3 }, { speedMps: null }, { accuracyM: 80 }])(
    'ignores the course of a fix with %o',
    (overrides) => {
      const tracker = createTracker(90);
      addFixes(tracker, 5, { courseDeg: 200, ...overrides });
      expect(tracker.getHeadingDeg()).toBe(90);
    },
  );

  it.each([
    [1.2, 200],
    [0, null],
  ])('without a sample, at %d m/s has the heading %s', (speedMps, expected) => {
    const tracker = createHeadingTracker(-8);
    addFixes(tracker, 1, { courseDeg: 200, speedMps });
    expect(tracker.getHeadingDeg()).toBe(expected);
  });

  it.each([
    [1, true],
    [2, false],
  ])('at grade %d, needsCalibration is %s', (accuracyGrade, expected) => {
    const tracker = createHeadingTracker(0);
    tracker.addSample({ magneticHeadingDeg: 0, accuracyGrade });
    expect(tracker.needsCalibration()).toBe(expected);
  });
});
