import { MINUTE_MS } from '../time.js';

export type SedimentAlertLevel = 3 | 4 | 5;

export interface MeshState {
  /** The level of the mesh's current alert, or 0 without one. */
  publishedLevel: SedimentAlertLevel | 0;
  lastObservedAt: Date;
  /** When the readings fell below `publishedLevel` and stayed there. */
  lowerSince: Date | null;
}

/** Readings oscillate around a threshold in a storm. The delay prevents an alert at each crossing. */
const LOWERING_DELAY_MS = 60 * MINUTE_MS;

function getPublishableLevel(alertLevel: number): MeshState['publishedLevel'] {
  return alertLevel === 3 || alertLevel === 4 || alertLevel === 5 ? alertLevel : 0;
}

/**
 * Returns the state after one reading, or undefined when the reading is not newer than the last.
 * A change of `publishedLevel` calls for a notice.
 */
export function advanceMeshState(
  state: MeshState | undefined,
  alertLevel: number,
  observedAt: Date,
): MeshState | undefined {
  if (state && observedAt <= state.lastObservedAt) return undefined;

  if (state && alertLevel < state.publishedLevel) {
    const lowerSince = state.lowerSince ?? observedAt;
    if (observedAt.getTime() - lowerSince.getTime() < LOWERING_DELAY_MS) {
      return { publishedLevel: state.publishedLevel, lastObservedAt: observedAt, lowerSince };
    }
  }
  return {
    publishedLevel: getPublishableLevel(alertLevel),
    lastObservedAt: observedAt,
    lowerSince: null,
  };
}
