import type { BackgroundService, ForegroundServiceText } from '@/services/background.service';

import type { FakeDevice } from './fakeDevice';

export interface FakeBackground extends BackgroundService {
  isPeriodicRefreshRunning(): boolean;
  areLocationUpdatesRunning(): boolean;
  getForegroundServiceText(): ForegroundServiceText | null;
}

export function createFakeBackground(device: FakeDevice): FakeBackground {
  let isPeriodicRefreshRunning = false;
  let serviceText: ForegroundServiceText | null = null;

  return {
    isPeriodicRefreshRunning: () => isPeriodicRefreshRunning,
    areLocationUpdatesRunning: () => serviceText !== null,
    getForegroundServiceText: () => serviceText,

    async startPeriodicRefresh() {
      isPeriodicRefreshRunning = true;
    },

    async stopPeriodicRefresh() {
      isPeriodicRefreshRunning = false;
    },

    async startLocationUpdates(text) {
      const { permissions, isForeground } = device.getState();
      if (permissions.backgroundLocation !== 'granted' || !isForeground) {
        throw new Error('startLocationUpdates needs background permission and the foreground');
      }
      serviceText = text;
    },

    async stopLocationUpdates() {
      serviceText = null;
    },
  };
}
