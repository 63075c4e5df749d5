import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorService } from '@/services/sensor.service';
import type { Vector3 } from '@/types/device';

import { createUnsubscribe } from './subscriptions';

const MOTION_INTERVAL_MS = 40;

/** At rest the accelerometer measures 1 g, toward the ground on iOS and away from it on Android. */
const GRAVITY_SCALE_MPS2 = Platform.OS === 'android' ? -9.81 : 9.81;

export const sensorAdapter: SensorService = {
  hasMagnetometer: () => Magnetometer.isAvailableAsync(),

  watchHeading(onSample, onError) {
    // `trueHeading` is -1 before a fix, and on Android also negative just west of north.
    const subscription = watchHeadingAsync(({ magHeading, accuracy }) => {
      // iOS marks an invalid heading with a negative value.
      if (magHeading >= 0) onSample({ magneticHeadingDeg: magHeading, accuracyGrade: accuracy });
    }, onError);
    return createUnsubscribe(subscription, onError);
  },

  // DeviceMotion also gives gravity, but is unavailable on an Android phone with no gyroscope.
  watchMotion(onSample) {
    let gravity: Vector3 | null = null;
    Accelerometer.setUpdateInterval(MOTION_INTERVAL_MS);
    Magnetometer.setUpdateInterval(MOTION_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        gravity = {
          x: x * GRAVITY_SCALE_MPS2,
          y: y * GRAVITY_SCALE_MPS2,
          z: z * GRAVITY_SCALE_MPS2,
        };
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (gravity) onSample({ gravity, magneticField: { x, y, z } });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
