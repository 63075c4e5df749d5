import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';
import { type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { stopLiveDelivery } from '@/redux/thunks/noticeSyncThunks';
import type { PublishedNotice } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

import { App } from '../App';
import type { FakeDeviceChanges } from '../dev/fakes/fakeDevice';
import { applyUserChanges } from '../dev/fakes/fakeSystem';
import { CITY_WIDE_TOPIC } from '../dev/push-fake';
import { startProcess, type TestProcess } from './createTestStore';
import { advanceTime } from './support/advanceTime';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './support/createTestPhone';
import { TestCameraView } from './support/TestCameraView';
import { TestMapView } from './support/TestMapView';

const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Each asynchronous method resolves when the app has reacted. */
export interface RenderedApp extends TestProcess {
  user: ReturnType<typeof userEvent.setup>;
  updateDevice(changes: FakeDeviceChanges): Promise<void>;
  openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
  getCurrentRoute(): { name: string; params?: object } | undefined;
  /** Adds `notice` to the backend's log and pushes it to its meshes. */
  publishNotice(notice: PublishedNotice): Promise<void>;
  /** Ends the process and starts a new one on the same phone. */
  relaunchApp(): Promise<RenderedApp>;
}

async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => change());
  await advanceTime();
}

/** Launches the app on a phone that the test has prepared, for example with a storage fault. */
export async function launchApp(phone: TestPhone): Promise<RenderedApp> {
  jest.useFakeTimers({ now: Date.now() });
  const testProcess = startProcess(phone, { CameraView: TestCameraView, MapView: TestMapView });
  const { services, store } = testProcess;
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} store={store} navigationRef={navigation} />
    </SafeAreaProvider>,
  );
  await advanceTime();

  return {
    ...testProcess,
    user: userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTimeAsync(delayMs) }),
    getCurrentRoute: () => navigation.getCurrentRoute(),
    updateDevice: (changes) => applyChange(() => applyUserChanges(phone.device, changes)),
    openScreen: (name, params) =>
      applyChange(() => navigation.navigate(...([name, params] as never))),

    publishNotice: (notice) =>
      applyChange(() => {
        const topics = notice.meshCodes.map((meshCode) => `mesh_${meshCode}`);
        phone.backend.publishNotice(notice);
        for (const topic of topics.length > 0 ? topics : [CITY_WIDE_TOPIC]) {
          phone.pushFake.publish(topic, notice);
        }
      }),

    async relaunchApp() {
      await applyChange(store.persistence.flushWrites);
      unmount();
      // The push stream is meant to outlive the screens, but not the process.
      store.dispatch(stopLiveDelivery());
      return launchApp(phone);
    },
  };
}

/** Renders the whole app on fakes, under fake timers. */
export async function renderApp(options?: TestPhoneOptions): Promise<RenderedApp> {
  return launchApp(await createTestPhone(options));
}
