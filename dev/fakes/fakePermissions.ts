import type { PermissionService } from '@/services/permission.service';
import type { PermissionKind } from '@/types/device';

import type { FakeDevice } from './fakeDevice';

export interface FakePermissions extends PermissionService {
  /** The permissions for which the OS showed its prompt, in order. */
  promptedKinds: PermissionKind[];
  getSettingsOpenCount(): number;
}

export function createFakePermissions(device: FakeDevice): FakePermissions {
  const promptedKinds: PermissionKind[] = [];
  let settingsOpenCount = 0;

  return {
    promptedKinds,
    getSettingsOpenCount: () => settingsOpenCount,
    getStatus: async (kind) => device.getState().permissions[kind],

    async requestPermission(kind) {
      const { permissions, promptResult } = device.getState();
      if (permissions[kind] !== 'undetermined') return permissions[kind];
      promptedKinds.push(kind);
      device.updateState({ permissions: { [kind]: promptResult } });
      return promptResult;
    },

    async openSystemSettings() {
      settingsOpenCount += 1;
    },
  };
}
