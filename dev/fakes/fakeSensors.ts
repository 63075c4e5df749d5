import { convertToRadians, normalizeAngle } from '@/domain/geo/angles';
import type { SensorService } from '@/services/sensor.service';
import type { MotionSample, Unsubscribe } from '@/types/device';

import { createEmitter } from './emitter';
import type { FakeDevice } from './fakeDevice';

const GRAVITY_MPS2 = 9.81;
// The geomagnetic field in central Japan, in microteslas.
const HORIZONTAL_FIELD_UT = 30;
const DOWNWARD_FIELD_UT = 35;

export interface FakeSensors extends SensorService {
  /** Reports the current heading again, as a sensor does several times a second. */
  emitSamples(): void;
  getWatcherCount(): number;
}

/** The raw vectors of an upright phone whose rear camera faces `magneticHeadingDeg`. */
function createUprightSample(magneticHeadingDeg: number): MotionSample {
  const headingRad = convertToRadians(magneticHeadingDeg);
  return {
    gravity: { x: 0, y: -GRAVITY_MPS2, z: 0 },
    magneticField: {
      x: -HORIZONTAL_FIELD_UT * Math.sin(headingRad),
      y: -DOWNWARD_FIELD_UT,
      z: -HORIZONTAL_FIELD_UT * Math.cos(headingRad),
    },
  };
}

export function createFakeSensors(device: FakeDevice): FakeSensors {
  const ticks = createEmitter();
  device.watchFields(['magneticHeadingDeg', 'headingAccuracyGrade'], ticks.emit);

  function watchMagnetometer(reportSample: () => void): Unsubscribe {
    function handleTick(): void {
      if (device.getState().hasMagnetometer) reportSample();
    }
    handleTick();
    return ticks.subscribe(handleTick);
  }

  return {
    emitSamples: ticks.emit,
    getWatcherCount: ticks.getListenerCount,
    hasMagnetometer: async () => device.getState().hasMagnetometer,

    watchHeading: (onSample, onError) =>
      watchMagnetometer(() => {
        const { magneticHeadingDeg, headingAccuracyGrade, permissions } = device.getState();
        if (permissions.location !== 'granted') {
          onError(new Error('watchHeading needs location permission'));
          return;
        }
        onSample({
          magneticHeadingDeg: normalizeAngle(magneticHeadingDeg),
          accuracyGrade: headingAccuracyGrade,
        });
      }),

    watchMotion: (onSample) =>
      watchMagnetometer(() => onSample(createUprightSample(device.getState().magneticHeadingDeg))),
  };
}
