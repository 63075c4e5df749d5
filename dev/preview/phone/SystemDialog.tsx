import { type ReactElement, useSyncExternalStore } from 'react';

import type { SystemDialogs } from '../systemDialogs';

interface SystemDialogProps {
  dialogs: SystemDialogs;
}

export function SystemDialog({ dialogs }: SystemDialogProps): ReactElement | null {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getOpenDialog);
  if (dialog === null) return null;

  return (
    <div className="system-dialog">
      <section role="dialog" aria-label={dialog.title}>
        <strong>{dialog.title}</strong>
        <p>{dialog.text}</p>
        <footer>
          {dialog.isCancellable && (
            <button type="button" onClick={() => dialog.closeDialog(false)}>
              Cancel
            </button>
          )}
          <button type="button" onClick={() => dialog.closeDialog(true)}>
            Done
          </button>
        </footer>
      </section>
    </div>
  );
}
