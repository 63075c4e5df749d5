import { type ReactElement, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import type { Preview } from '../createPreview';
import { NotificationBanner } from './NotificationBanner';
import { PhoneStatusBar } from './PhoneStatusBar';
import { SystemDialog } from './SystemDialog';

interface SystemLayerProps {
  preview: Preview;
  width: number;
  topInset: number;
}

/** What the OS draws above the app, including above the app's modals. */
export function SystemLayer({ preview, width, topInset }: SystemLayerProps): ReactElement {
  const { device, dialogs, fakes } = preview;
  const { connectionType, isForeground } = useSyncExternalStore(device.subscribe, device.getState);

  return createPortal(
    <div className="system-layer">
      {!isForeground && (
        <div className="home-screen">
          <button type="button" onClick={() => device.updateState({ isForeground: true })}>
            Open Shirube
          </button>
        </div>
      )}
      <SystemDialog dialogs={dialogs} />
      <PhoneStatusBar width={width} height={topInset} isOnline={connectionType !== 'none'} />
      <NotificationBanner
        notifications={fakes.notifications}
        isPersistent={!isForeground}
        topInset={topInset}
      />
    </div>,
    document.body,
  );
}
