import type { LocationService } from '@/services/location.service';
import type { PositionFix } from '@/types/device';

import { createEmitter } from './emitter';
import type { FakeDevice } from './fakeDevice';

export interface FakeLocation extends LocationService {
  /** Reports the current position again, as a receiver does each second. */
  emitFix(): void;
  getWatcherCount(): number;
}

export function createFakeLocation(device: FakeDevice): FakeLocation {
  const ticks = createEmitter();
  device.watchFields(
    ['position', 'accuracyM', 'courseDeg', 'speedMps', 'fixAgeMs', 'isPositioningEnabled'],
    ticks.emit,
  );

  function isAvailable(): boolean {
    const { isPositioningEnabled, permissions } = device.getState();
    return isPositioningEnabled && permissions.location === 'granted';
  }

  function readFix(): PositionFix | null {
    const { position, accuracyM, courseDeg, speedMps, fixAgeMs } = device.getState();
    if (position === null || !isAvailable()) return null;
    const { lat, lon } = position;
    return { lat, lon, accuracyM, courseDeg, speedMps, timestampMs: Date.now() - fixAgeMs };
  }

  return {
    emitFix: ticks.emit,
    getWatcherCount: ticks.getListenerCount,
    getLastKnownFix: async () => readFix(),

    watchPosition(onFix, onError) {
      function reportFix(): void {
        const fix = readFix();
        if (fix !== null) onFix(fix);
        else if (!isAvailable()) onError(new Error('positioning is disabled or not permitted'));
      }
      reportFix();
      return ticks.subscribe(reportFix);
    },
  };
}
