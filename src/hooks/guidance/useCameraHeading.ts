import { useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { computeCameraHeadingDeg, isFieldDisturbed } from '@/domain/guidance/cameraHeading';
import type { SensorWarning } from '@/domain/guidance/warnings';
import { useServices } from '@/hooks/useServices';

import { useAnimatedAngle } from './useAnimatedAngle';
import { useInterval } from './useInterval';
import { useIsScreenActive } from './useIsScreenActive';

const CONTENT_INTERVAL_MS = 250;

interface CameraReading {
  /** Null until the phone is held upright. */
  headingDeg: number | null;
  sensorWarning: SensorWarning | null;
}

interface CameraHeading extends CameraReading {
  animatedHeadingDeg: SharedValue<number>;
}

const NO_READING: CameraReading = { headingDeg: null, sensorWarning: null };

/**
 * Every sample moves `animatedHeadingDeg`. `headingDeg` is updated, with a render, only when
 * `getContentKey` says that the view holds something else at the new heading.
 */
export function useCameraHeading(
  declinationDeg: number,
  getContentKey: (headingDeg: number) => string,
): CameraHeading {
  const { sensors } = useServices();
  const isActive = useIsScreenActive();
  const [animatedHeadingDeg, animateHeading] = useAnimatedAngle();
  const [renderedReading, setRenderedReading] = useState(NO_READING);
  const latestReadingRef = useRef(NO_READING);

  useEffect(() => {
    if (!isActive) return undefined;
    return sensors.watchMotion((sample) => {
      const headingDeg = computeCameraHeadingDeg(sample, declinationDeg);
      const sensorWarning = isFieldDisturbed(sample) ? 'calibrateSensor' : null;
      latestReadingRef.current = { headingDeg, sensorWarning };
      if (headingDeg !== null) animateHeading(headingDeg);
    });
  }, [animateHeading, declinationDeg, isActive, sensors]);

  function getReadingKey({ headingDeg, sensorWarning }: CameraReading): string {
    return [sensorWarning, headingDeg !== null && getContentKey(headingDeg)].join();
  }

  function renderChangedReading(): void {
    const reading = latestReadingRef.current;
    if (getReadingKey(reading) !== getReadingKey(renderedReading)) setRenderedReading(reading);
  }
  useInterval(renderChangedReading, CONTENT_INTERVAL_MS, isActive);

  return { ...renderedReading, animatedHeadingDeg };
}
