import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';

import { type AppStore, createAppStore } from '@/redux/store';
import { runBackgroundRefresh } from '@/redux/thunks/backgroundThunks';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { Coordinate } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

import type { FakeDevice, FakeDeviceChanges } from '../fakes/fakeDevice';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { applyUserChanges } from '../fakes/fakeSystem';
import { createIndexedDbFileStore, localStorageRowStore } from './browserStores';
import { browserTransport } from './browserTransport';
import { setFontScale } from './fontScale';
import { LeafletMap } from './map/LeafletMap';
import { createStreetCamera } from './phone/createStreetCamera';
import { findPresetPosition, type PositionPreset } from './positionPresets';
import { startSimulation } from './simulation';
import { createStoredDevice } from './storedDevice';
import { createDialogServices, createSystemDialogs, type SystemDialogs } from './systemDialogs';

const API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${window.location.hostname}:3000`;

/** One running app on a simulated phone. The control panel and the browser tests drive it. */
export interface Preview {
  device: FakeDevice;
  fakes: FakeServices;
  dialogs: SystemDialogs;
  services: AppServices;
  store: AppStore;
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>;
  updateDevice(changes: FakeDeviceChanges): void;
  /** Resolves to null when no pack is loaded or the city has no such position. */
  findPosition(preset: PositionPreset): Promise<Coordinate | null>;
  runBackgroundTask(): Promise<unknown>;
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    shirubePreview: Preview;
  }
}

export function createPreview(): Preview {
  const device = createStoredDevice();
  const dialogs = createSystemDialogs();
  const fakes = createFakeServices({
    device,
    transport: browserTransport,
    fileStore: createIndexedDbFileStore(),
    rowStore: localStorageRowStore,
  });
  const platformServices = {
    ...fakes,
    ...createDialogServices(dialogs, device, fakes),
    CameraView: createStreetCamera(device),
    MapView: LeafletMap,
  };
  const services = createAppServices(platformServices, API_URL);
  const store = createAppStore(services);

  const preview: Preview = {
    device,
    fakes,
    dialogs,
    services,
    store,
    navigation: createNavigationContainerRef(),
    setFontScale,
    updateDevice: (changes) => applyUserChanges(device, changes),
    runBackgroundTask: () => store.dispatch(runBackgroundRefresh()),
    async findPosition(preset) {
      const pack = services.dataPack.getLoadedPack();
      return pack && findPresetPosition(pack, preset);
    },
  };
  startSimulation(preview);
  return preview;
}
