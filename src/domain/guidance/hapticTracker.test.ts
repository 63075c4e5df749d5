import { createHapticTracker } from './hapticTracker';

function createCourse(distanceM) {
  return {
    mode: distanceM <= 20 ? 'arrived' : 'straight',
    bearingDeg: 0,
    distanceM,
    nextTurn: null,
  };
}

describe('createHapticTracker', () => {
  it.each([
    [[90, 11], []],
    [[90, 10], ['alignment']],
    [[355, 12, 9, 19, 2], ['alignment']],
    [
      [0, 21, 0],
      ['alignment', 'alignment'],
    ],
  ])('for the headings %j pulses %j', (headingsDeg, expected) => {
    const tracker = createHapticTracker();
    expect(
      headingsDeg.flatMap((headingDeg) => tracker.pollHaptic(createCourse(300), headingDeg) ?? []),
    ).toEqual(expected);
  });

  it.each([
    [[30, 19, 22, 18, 5], ['arrival']],
    [
      [19, 36, 19],
      ['arrival', 'arrival'],
    ],
  ])('for the distances %j pulses %j', (distancesM, expected) => {
    const tracker = createHapticTracker();
    expect(
      distancesM.flatMap((distanceM) => tracker.pollHaptic(createCourse(distanceM), null) ?? []),
    ).toEqual(expected);
  });
});
