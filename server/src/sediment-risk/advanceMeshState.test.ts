import { describe, expect, it } from 'vitest';

import { advanceMeshState } from './advanceMeshState.js';

const createTime = (minute) => new Date(Date.UTC(2026, 6, 1, 0, minute));

/** Applies `[minute, alertLevel]` readings in order. */
function applyReadings(...readings) {
  return readings.reduce(
    (state, [minute, alertLevel]) => advanceMeshState(state, alertLevel, createTime(minute)),
    undefined,
  );
}

describe('advanceMeshState', () => {
  it.each([0, 1, 2])('publishes nothing for a first reading of level %i', (alertLevel) => {
    expect(applyReadings([0, alertLevel]).publishedLevel).toBe(0);
  });

  it.each([3, 4, 5])('publishes a first reading of level %i', (alertLevel) => {
    expect(applyReadings([0, alertLevel]).publishedLevel).toBe(alertLevel);
  });

  it('raises the level without delay', () => {
    expect(applyReadings([0, 3], [1, 4]).publishedLevel).toBe(4);
  });

  it.each([10, 9])('ignores a reading at minute %i after one at minute 10', (minute) => {
    expect(applyReadings([10, 1], [minute, 5])).toBeUndefined();
  });

  it('sets lowerSince at the first lower reading only', () => {
    expect(applyReadings([0, 4], [10, 3], [20, 1]).lowerSince).toEqual(createTime(10));
  });

  it.each([4, 5])('clears lowerSince when level %i follows a dip below 4', (alertLevel) => {
    expect(applyReadings([0, 4], [10, 3], [20, alertLevel]).lowerSince).toBeNull();
  });

  it('keeps the level 59 minutes after lowerSince', () => {
    expect(applyReadings([0, 4], [10, 3], [69, 3]).publishedLevel).toBe(4);
  });

  it('keeps the level when the first lower reading comes hours later', () => {
    expect(applyReadings([0, 4], [300, 0]).publishedLevel).toBe(4);
  });

  it('lowers to the latest reading 60 minutes after lowerSince', () => {
    expect(applyReadings([0, 5], [10, 1], [70, 3])).toEqual({
      publishedLevel: 3,
      lastObservedAt: createTime(70),
      lowerSince: null,
    });
  });

  it('ends the alert when that reading is below 3', () => {
    expect(applyReadings([0, 4], [10, 3], [70, 2]).publishedLevel).toBe(0);
  });
});
