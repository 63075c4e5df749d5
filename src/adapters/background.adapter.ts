import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import type { BackgroundService } from '@/services/background.service';
import type { PositionFix } from '@/types/device';

import { convertToPositionFix } from './location.adapter';

const REFRESH_TASK_NAME = 'refresh-notices';
const LOCATION_TASK_NAME = 'track-current-mesh';

/** The shortest interval that the OS allows. The default is 12 hours or more. */
const REFRESH_INTERVAL_MINUTES = 15;

const LOCATION_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 60_000,
  // Updates must continue while the phone lies still, because they keep the push stream alive.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  // iOS ignores `timeInterval`, so its fixes are delivered in batches instead.
  deferredUpdatesInterval: 30_000,
};

interface BackgroundTaskHandlers {
  onRefresh(): Promise<void>;
  onFix(fix: PositionFix): Promise<void>;
}

/** Call this at module scope: the OS can start a task with no component mounted. */
export function defineBackgroundTasks({ onRefresh, onFix }: BackgroundTaskHandlers): void {
  defineTask(REFRESH_TASK_NAME, () =>
    onRefresh().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      const latestLocation = error ? undefined : data.locations.at(-1);
      if (latestLocation) await onFix(convertToPositionFix(latestLocation));
    },
  );
}

export const backgroundAdapter: BackgroundService = {
  startPeriodicRefresh: () =>
    BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, {
      minimumInterval: REFRESH_INTERVAL_MINUTES,
    }),

  stopPeriodicRefresh: () => BackgroundTask.unregisterTaskAsync(REFRESH_TASK_NAME),

  startLocationUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...LOCATION_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopLocationUpdates() {
    if (await isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
