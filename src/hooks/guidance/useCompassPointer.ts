import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { CompassCourse } from '@/domain/guidance/compassCourse';
import { createHapticTracker } from '@/domain/guidance/hapticTracker';
import { getRelativeDirection, type RelativeDirection } from '@/domain/guidance/relativeDirection';
import type { SensorWarning } from '@/domain/guidance/warnings';
import { useServices } from '@/hooks/useServices';

import { useAnimatedAngle } from './useAnimatedAngle';
import { useInterval } from './useInterval';
import { useIsScreenActive } from './useIsScreenActive';
import { useTrueHeading } from './useTrueHeading';

const DIRECTION_INTERVAL_MS = 250;

interface CompassPointer {
  /** 0 while the heading is unknown, which draws the dial with north up. */
  animatedHeadingDeg: SharedValue<number>;
  animatedBearingDeg: SharedValue<number>;
  /** Null while the heading is unknown. */
  direction: RelativeDirection | null;
  sensorWarning: SensorWarning | null;
}

/** Relates `course` to the way the phone points: as animated angles, in words and by haptics. */
export function useCompassPointer(course: CompassCourse, declinationDeg: number): CompassPointer {
  const { feedback } = useServices();
  const isActive = useIsScreenActive();
  const [animatedHeadingDeg, animateHeading] = useAnimatedAngle();
  const [animatedBearingDeg, animateBearing] = useAnimatedAngle();
  const [hapticTracker] = useState(createHapticTracker);
  const [direction, setDirection] = useState<RelativeDirection | null>(null);
  const headingDegRef = useRef<number | null>(null);

  function triggerDueHaptic(): void {
    const hapticKind = hapticTracker.pollHaptic(course, headingDegRef.current);
    if (hapticKind) feedback.triggerHaptic(hapticKind);
  }

  function updateDirection(): void {
    const headingDeg = headingDegRef.current;
    const nextDirection =
      headingDeg === null ? null : getRelativeDirection(course.bearingDeg - headingDeg, direction);
    if (nextDirection !== direction) setDirection(nextDirection);
  }

  const sensorWarning = useTrueHeading(declinationDeg, (headingDeg) => {
    headingDegRef.current = headingDeg;
    animateHeading(headingDeg ?? 0);
    triggerDueHaptic();
  });
  useInterval(updateDirection, DIRECTION_INTERVAL_MS, isActive);

  const handleCourseChange = useEffectEvent(triggerDueHaptic);
  useEffect(() => {
    animateBearing(course.bearingDeg);
    if (isActive) handleCourseChange();
  }, [animateBearing, course.bearingDeg, course.mode, isActive]);

  return { animatedHeadingDeg, animatedBearingDeg, direction, sensorWarning };
}
