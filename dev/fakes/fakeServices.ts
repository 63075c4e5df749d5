import type { NetworkService } from '@/services/network.service';

import { createFakeBackground, type FakeBackground } from './fakeBackground';
import type { FakeDevice } from './fakeDevice';
import { createFakeFeedback, type FakeFeedback } from './fakeFeedback';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNetwork, type Transport } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeSensors, type FakeSensors } from './fakeSensors';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import type { KeyValueStore } from './keyValueStore';

/** PlatformServices without the two views, which differ between Jest and the browser. */
export interface FakeServices {
  background: FakeBackground;
  feedback: FakeFeedback;
  files: FakeFiles;
  links: FakeLinks;
  location: FakeLocation;
  network: NetworkService;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  sensors: FakeSensors;
  share: FakeShare;
  storage: FakeStorage;
  system: FakeSystem;
}

interface FakeServiceOptions {
  device: FakeDevice;
  transport: Transport;
  fileStore?: KeyValueStore<Uint8Array>;
  rowStore?: KeyValueStore<string>;
}

export function createFakeServices({
  device,
  transport,
  fileStore,
  rowStore,
}: FakeServiceOptions): FakeServices {
  const network = createFakeNetwork(device, transport);
  const files = createFakeFiles(device, network, fileStore);
  return {
    background: createFakeBackground(device),
    feedback: createFakeFeedback(),
    files,
    links: createFakeLinks(device),
    location: createFakeLocation(device),
    network,
    notifications: createFakeNotifications(device),
    permissions: createFakePermissions(device),
    sensors: createFakeSensors(device),
    share: createFakeShare(files),
    storage: createFakeStorage(rowStore),
    system: createFakeSystem(device),
  };
}
