import type { SystemService } from '@/services/system.service';

import packageJson from '../../package.json';
import type { FakeDevice, FakeDeviceChanges } from './fakeDevice';

export interface FakeSystem extends SystemService {
  isScreenKeptAwake(): boolean;
  isSplashScreenVisible(): boolean;
}

/** A user changes a permission in system settings, so the app leaves the foreground meanwhile. */
export function applyUserChanges(device: FakeDevice, changes: FakeDeviceChanges): void {
  if (changes.permissions === undefined || !device.getState().isForeground) {
    device.updateState(changes);
    return;
  }
  device.updateState({ isForeground: false });
  device.updateState({ isForeground: true, ...changes });
}

export function createFakeSystem(device: FakeDevice): FakeSystem {
  const wakeLocks = new Set<symbol>();
  let isSplashScreenVisible = true;

  return {
    isScreenKeptAwake: () => wakeLocks.size > 0,
    isSplashScreenVisible: () => isSplashScreenVisible,
    getAppVersion: () => packageJson.version,
    getPreferredLanguage: () => device.getState().preferredLanguage,
    isForeground: () => device.getState().isForeground,
    isScreenReaderEnabled: async () => device.getState().isScreenReaderEnabled,

    watchForeground: (listener) =>
      device.watchFields(['isForeground'], () => listener(device.getState().isForeground)),

    watchScreenReader: (listener) =>
      device.watchFields(['isScreenReaderEnabled'], () =>
        listener(device.getState().isScreenReaderEnabled),
      ),

    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },

    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
  };
}
