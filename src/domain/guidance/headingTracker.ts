import { computeAngleDifference, normalizeAngle } from '@/domain/geo/angles';
import type { HeadingSample, PositionFix } from '@/types/device';

import { hasLowAccuracy } from './arrival';

/** Below this speed, the GPS course is mostly position noise. */
const MIN_WALKING_SPEED_MPS = 0.7;
/** The share of the error that one fix removes. It is small because the course lags at corners. */
const CORRECTION_GAIN = 0.2;
const MIN_CALIBRATED_GRADE = 2;

export interface HeadingTracker {
  addSample(sample: HeadingSample): void;
  addFix(fix: PositionFix): void;
  /** Clockwise from true north. Without a sample it is the GPS course, or null when standing. */
  getHeadingDeg(): number | null;
  needsCalibration(): boolean;
}

function getWalkingCourseDeg(fix: PositionFix): number | null {
  const isWalking = fix.speedMps !== null && fix.speedMps >= MIN_WALKING_SPEED_MPS;
  return isWalking && !hasLowAccuracy(fix) ? fix.courseDeg : null;
}

/**
 * A complementary filter: the magnetometer follows a turn at once, and the GPS course gradually
 * removes its bias. The correction decays to zero while the user stands still.
 */
export function createHeadingTracker(declinationDeg: number): HeadingTracker {
  let sample: HeadingSample | null = null;
  let courseDeg: number | null = null;
  let correctionDeg = 0;

  return {
    addSample(nextSample) {
      sample = nextSample;
    },

    addFix(fix) {
      courseDeg = getWalkingCourseDeg(fix);
      if (sample === null) return;
      const sensorHeadingDeg = sample.magneticHeadingDeg + declinationDeg;
      const biasDeg = courseDeg === null ? 0 : courseDeg - sensorHeadingDeg;
      correctionDeg += CORRECTION_GAIN * computeAngleDifference(correctionDeg, biasDeg);
    },

    getHeadingDeg: () =>
      sample === null
        ? courseDeg
        : normalizeAngle(sample.magneticHeadingDeg + declinationDeg + correctionDeg),

    needsCalibration: () => sample !== null && sample.accuracyGrade < MIN_CALIBRATED_GRADE,
  };
}
