import { useEffect, useEffectEvent, useState } from 'react';

import { createHeadingTracker } from '@/domain/guidance/headingTracker';
import type { SensorWarning } from '@/domain/guidance/warnings';
import { useServices } from '@/hooks/useServices';
import { useAppStore } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { PositionFix } from '@/types/device';

import { useHasMagnetometer } from './useHasMagnetometer';
import { useIsScreenActive } from './useIsScreenActive';

/** The first check waits as long, because Android reports grade 0 until its sensor has started. */
const SENSOR_CHECK_INTERVAL_MS = 2_000;

/**
 * Calls `onHeading` for each sensor sample and each fix while the screen is active, without a
 * render. Needs location permission. Returns what is wrong with the sensor, if anything.
 */
export function useTrueHeading(
  declinationDeg: number,
  onHeading: (headingDeg: number | null) => void,
): SensorWarning | null {
  const { sensors } = useServices();
  const store = useAppStore();
  const isActive = useIsScreenActive();
  const hasMagnetometer = useHasMagnetometer();
  const [warning, setWarning] = useState<SensorWarning | null>(null);
  const reportHeading = useEffectEvent(onHeading);

  useEffect(() => {
    if (!isActive) return undefined;
    const tracker = createHeadingTracker(declinationDeg);
    let previousFix: PositionFix | null = null;
    let hasSensorFailed = false;

    function addLatestFix(): void {
      const fix = selectPositionFix(store.getState());
      if (fix === null || fix === previousFix) return;
      previousFix = fix;
      tracker.addFix(fix);
      reportHeading(tracker.getHeadingDeg());
    }

    function checkSensor(): void {
      if (hasSensorFailed) setWarning('noSensor');
      else setWarning(tracker.needsCalibration() ? 'calibrateSensor' : null);
    }

    const unsubscribeFromSensor = hasMagnetometer
      ? sensors.watchHeading(
          (sample) => {
            hasSensorFailed = false;
            tracker.addSample(sample);
            reportHeading(tracker.getHeadingDeg());
          },
          () => {
            hasSensorFailed = true;
          },
        )
      : undefined;
    const unsubscribeFromStore = store.subscribe(addLatestFix);
    const timer = setInterval(checkSensor, SENSOR_CHECK_INTERVAL_MS);

    return () => {
      unsubscribeFromSensor?.();
      unsubscribeFromStore();
      clearInterval(timer);
    };
  }, [declinationDeg, hasMagnetometer, isActive, sensors, store]);

  return hasMagnetometer ? warning : 'noSensor';
}
