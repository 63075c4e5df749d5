import type { BackgroundService } from '@/services/background.service';

import type { FakeDevice } from './fakeDevice';

export interface FakeBackground extends BackgroundService {
  isPeriodicRefreshRunning(): boolean;
  areLocationUpdatesRunning(): boolean;
}

export function createFakeBackground(device: FakeDevice): FakeBackground {
  let isPeriodicRefreshRunning = false;
  let areLocationUpdatesRunning = false;

  return {
    isPeriodicRefreshRunning: () => isPeriodicRefreshRunning,
    areLocationUpdatesRunning: () => areLocationUpdatesRunning,

    async startPeriodicRefresh() {
      isPeriodicRefreshRunning = true;
    },

    async stopPeriodicRefresh() {
      isPeriodicRefreshRunning = false;
    },

    async startLocationUpdates() {
      const { permissions, isForeground } = device.getState();
      if (permissions.backgroundLocation !== 'granted' || !isForeground) {
        throw new Error('startLocationUpdates needs background permission and the foreground');
      }
      areLocationUpdatesRunning = true;
    },

    async stopLocationUpdates() {
      areLocationUpdatesRunning = false;
    },
  };
}
