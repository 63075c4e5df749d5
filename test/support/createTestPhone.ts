import { createHash } from 'node:crypto';

import { unpackDataPack } from '@/services/dataPack/packInstaller';
import type { PublishedNotice } from '@/types/api';
import type { Language } from '@/types/device';

import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceChanges,
  ONBOARDED_PERMISSIONS,
} from '../../dev/fakes/fakeDevice';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { createStoredRows, ONBOARDED_SETTINGS, type StoredState } from '../../dev/fakes/storedRows';
import { createFakePushService, type FakePushService } from '../../dev/push-fake';
import type { BackendContent } from '../backend/contentRoutes';
import { createFakeBackend, type FakeBackend } from '../backend/fakeBackend';
import { createTestPack, type PackContents, TEST_POSITION } from '../factories';

export interface TestPhoneOptions {
  /** English by default. */
  language?: Language;
  /** Nothing stored, no pack and no permission decided. By default the phone is past onboarding. */
  isFreshInstall?: boolean;
  /** The backend serves this pack. */
  pack?: PackContents;
  isPackInstalled?: boolean;
  device?: FakeDeviceChanges;
  storedState?: StoredState;
  storedNotices?: PublishedNotice[];
  backend?: Partial<BackendContent>;
  /** Uses the production PushService against the backend, in place of dev/push-fake. */
  usesCityPush?: boolean;
}

/** Everything that outlives the app's process. */
export interface TestPhone {
  device: FakeDevice;
  fakes: FakeServices;
  backend: FakeBackend;
  pushFake: FakePushService;
  usesCityPush: boolean;
}

export async function createTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { language = 'en', isFreshInstall = false, isPackInstalled = !isFreshInstall } = options;
  const { storedState = {}, storedNotices = [], usesCityPush = false } = options;
  const pack = createTestPack(options.pack);
  const backend = createFakeBackend({ pack, ...options.backend });
  const device = createFakeDevice({ position: TEST_POSITION, preferredLanguage: language });
  const fakes = createFakeServices({ device, transport: backend.transport });
  // The fake's Web Crypto digest completes on another thread, which fake timers do not wait for.
  fakes.files.computeSha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');

  if (isPackInstalled) await unpackDataPack(fakes.files, pack.archive, pack.manifest.version);
  if (!isFreshInstall) device.updateState({ permissions: ONBOARDED_PERMISSIONS });
  device.updateState(options.device ?? {});

  const dataPackVersion = isPackInstalled ? pack.manifest.version : '';
  const settings = { ...ONBOARDED_SETTINGS, language, dataPackVersion, ...storedState.settings };
  const slices = isFreshInstall ? storedState : { ...storedState, settings };
  for (const [key, value] of createStoredRows(slices, storedNotices)) {
    await fakes.storage.setItem(key, value);
  }
  return { device, fakes, backend, pushFake: createFakePushService(), usesCityPush };
}
