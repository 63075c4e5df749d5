import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { DEVICE_STATE_KEY } from './previewConstants';

/** A fake device whose state survives a reload. */
export function createStoredDevice(): FakeDevice {
  const device = createFakeDevice({
    preferredLanguage: navigator.language.startsWith('ja') ? 'ja' : 'en',
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
    // A reload is a launch.
    isForeground: true,
  });
  device.subscribe(() => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.getState())));
  return device;
}
