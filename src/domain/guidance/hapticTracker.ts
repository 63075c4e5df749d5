import { computeAngleDifference } from '@/domain/geo/angles';

import type { CompassCourse } from './compassCourse';

// Each pulse is re-armed further out than it fires, so that noise at a threshold cannot repeat it.
const ALIGNMENT_DEG = 10;
const ALIGNMENT_RESET_DEG = 20;
const ARRIVAL_RESET_M = 35;

export interface HapticTracker {
  /** Call it when the course or the heading changes. Returns the pulse that is due, or null. */
  pollHaptic(course: CompassCourse, headingDeg: number | null): 'alignment' | 'arrival' | null;
}

export function createHapticTracker(): HapticTracker {
  let isAlignmentArmed = true;
  let isArrivalArmed = true;

  return {
    pollHaptic({ mode, bearingDeg, distanceM }, headingDeg) {
      if (distanceM > ARRIVAL_RESET_M) isArrivalArmed = true;
      if (mode === 'arrived') {
        if (!isArrivalArmed) return null;
        isArrivalArmed = false;
        return 'arrival';
      }

      if (headingDeg === null) return null;
      const offsetDeg = Math.abs(computeAngleDifference(headingDeg, bearingDeg));
      if (offsetDeg > ALIGNMENT_RESET_DEG) isAlignmentArmed = true;
      if (offsetDeg > ALIGNMENT_DEG || !isAlignmentArmed) return null;
      isAlignmentArmed = false;
      return 'alignment';
    },
  };
}
