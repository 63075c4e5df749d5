import { type AppStore, createAppStore } from '@/redux/store';
import { loadInstalledPack } from '@/redux/thunks/dataPackThunks';
import { refreshDeviceState } from '@/redux/thunks/deviceThunks';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { PlatformServices } from '@/services/platformServices';

import { TEST_API_URL } from './backend/fakeBackend';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './support/createTestPhone';

type Views = Pick<PlatformServices, 'CameraView' | 'MapView'>;

const EMPTY_VIEWS: Views = { CameraView: () => null, MapView: () => null };

export interface TestProcess extends TestPhone {
  services: AppServices;
  store: AppStore;
}

/** A new process on `phone`, as the OS starts one for a background task: nothing is loaded yet. */
export function startProcess(phone: TestPhone, views = EMPTY_VIEWS): TestProcess {
  const cityServices = createAppServices({ ...phone.fakes, ...views }, TEST_API_URL);
  const services = phone.usesCityPush ? cityServices : { ...cityServices, push: phone.pushFake };
  return { ...phone, services, store: createAppStore(services) };
}

/** A process with no screens, whose slices, device state and pack are loaded. For thunk tests. */
export async function createTestStore(options?: TestPhoneOptions): Promise<TestProcess> {
  const testProcess = startProcess(await createTestPhone(options));
  await testProcess.store.dispatch(refreshDeviceState());
  await testProcess.store.dispatch(loadInstalledPack());
  return testProcess;
}
