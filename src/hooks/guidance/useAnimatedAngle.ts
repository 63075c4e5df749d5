import { useCallback, useRef } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { computeAngleDifference } from '@/domain/geo/angles';

/** Critically damped. It filters sensor noise, so there would be more motion without it. */
const SPRING_CONFIG = { mass: 1, stiffness: 144, damping: 24, reduceMotion: ReduceMotion.Never };

/**
 * An angle that animates along the shorter arc, without a render. The value is unwrapped: turning
 * from 350° to 10° ends at 370°. The first angle is applied without animation.
 */
export function useAnimatedAngle(): [SharedValue<number>, (angleDeg: number) => void] {
  const animatedDeg = useSharedValue(0);
  const unwrappedDegRef = useRef<number | null>(null);

  const animateAngle = useCallback(
    (angleDeg: number) => {
      const previousDeg = unwrappedDegRef.current;
      const nextDeg =
        previousDeg === null
          ? angleDeg
          : previousDeg + computeAngleDifference(previousDeg, angleDeg);
      unwrappedDegRef.current = nextDeg;
      animatedDeg.set(previousDeg === null ? nextDeg : withSpring(nextDeg, SPRING_CONFIG));
    },
    [animatedDeg],
  );

  return [animatedDeg, animateAngle];
}
