import * as Location from 'expo-location';

import type { LocationService } from '@/services/location.service';
import type { PositionFix } from '@/types/device';

import { ignoreFailure } from './ignoreFailure';
import { createUnsubscribe } from './subscriptions';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1_000,
  // With a distance filter, the fix of someone who stands still would become stale.
  distanceInterval: 0,
  // Android's dialog pauses the app, so declining it would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

/** iOS reports an unknown value as -1. Android reports an unknown course or accuracy as 0. */
export function convertToPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    courseDeg: heading !== null && heading > 0 ? heading : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    timestampMs: timestamp,
  };
}

export const locationAdapter: LocationService = {
  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertToPositionFix(location);
  },

  watchPosition(onFix, onError) {
    // Android's watch stays silent while location is switched off, and resumes by itself.
    ignoreFailure(
      Location.hasServicesEnabledAsync().then((isEnabled) => {
        if (!isEnabled) onError(new Error('location services are switched off'));
      }),
    );
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onFix(convertToPositionFix(location)),
      onError,
    );
    return createUnsubscribe(subscription, onError);
  },
};
