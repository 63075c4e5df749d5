import type { PlatformServices } from '@/services/platformServices';
import type { Unsubscribe } from '@/types/device';

import { createEmitter } from '../fakes/emitter';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createFakeLinks } from '../fakes/fakeLinks';
import type { FakeServices } from '../fakes/fakeServices';

interface DialogContent {
  title: string;
  text: string;
  isCancellable?: boolean;
}

interface OpenDialog extends DialogContent {
  closeDialog(isConfirmed: boolean): void;
}

/** Stands in for the screens that the OS or another app would show. */
export interface SystemDialogs {
  /** Resolves to false when the user cancels. */
  showDialog(content: DialogContent): Promise<boolean>;
  getOpenDialog(): OpenDialog | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createSystemDialogs(): SystemDialogs {
  const changes = createEmitter();
  let openDialog: OpenDialog | null = null;

  function setOpenDialog(dialog: OpenDialog | null): void {
    openDialog = dialog;
    changes.emit();
  }

  return {
    subscribe: changes.subscribe,
    getOpenDialog: () => openDialog,
    showDialog: (content) =>
      new Promise((resolve) =>
        setOpenDialog({
          ...content,
          closeDialog(isConfirmed) {
            setOpenDialog(null);
            resolve(isConfirmed);
          },
        }),
      ),
  };
}

export function createDialogServices(
  { showDialog }: SystemDialogs,
  device: FakeDevice,
  { files, permissions, share }: FakeServices,
): Pick<PlatformServices, 'links' | 'permissions' | 'share'> {
  async function switchToApp(title: string, text: string): Promise<void> {
    device.updateState({ isForeground: false });
    await showDialog({ title, text });
    device.updateState({ isForeground: true });
  }

  return {
    links: createFakeLinks(device, (url) => void switchToApp('Another app', url)),
    permissions: {
      ...permissions,
      openSystemSettings: async () =>
        void switchToApp('System settings', 'Change the permission in the control panel.'),
    },
    share: {
      ...share,
      shareText: (text) => showDialog({ title: 'Share sheet', text, isCancellable: true }),
      shareTextFile: async (path) =>
        void (await showDialog({ title: 'Share sheet', text: await files.readText(path) })),
    },
  };
}
