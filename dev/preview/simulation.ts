import { handleBackgroundFix } from '@/redux/thunks/backgroundThunks';

import type { Preview } from './createPreview';
import { CITY_NAME_KEY } from './previewConstants';
import { advanceWalk } from './walking';

const FIX_INTERVAL_MS = 1_000;
const SENSOR_INTERVAL_MS = 100;

/** Puts the device at the city hall the first time that a city's pack is loaded. */
function moveToNewCity({ device, services }: Preview): void {
  const manifest = services.dataPack.getLoadedPack()?.manifest;
  const previousCityName = localStorage.getItem(CITY_NAME_KEY);
  if (!manifest || manifest.cityName.en === previousCityName) return;
  localStorage.setItem(CITY_NAME_KEY, manifest.cityName.en);
  if (previousCityName !== null || device.getState().position === null) {
    device.updateState({ position: manifest.cityHall });
  }
}

async function runLocationTask({ device, fakes, store }: Preview): Promise<void> {
  if (device.getState().isForeground || !fakes.background.areLocationUpdatesRunning()) return;
  const fix = await fakes.location.getLastKnownFix();
  if (fix) await store.dispatch(handleBackgroundFix(fix));
}

/** Does what the hardware and the OS do on a phone, for the lifetime of the page. */
export function startSimulation(preview: Preview): void {
  const { device, fakes, store } = preview;
  setInterval(fakes.sensors.emitSamples, SENSOR_INTERVAL_MS);
  setInterval(() => {
    advanceWalk(preview);
    fakes.location.emitFix();
  }, FIX_INTERVAL_MS);
  store.subscribe(() => moveToNewCity(preview));
  device.watchFields(['position'], () => void runLocationTask(preview));
}
