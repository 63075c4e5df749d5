import type { ReactElement } from 'react';

import { ChoiceRow } from './ChoiceRow';
import type { ControlProps } from './controlProps';
import { ToggleRow } from './ToggleRow';

export function SystemControls({ preview, state }: ControlProps): ReactElement {
  const { updateDevice, runBackgroundTask } = preview;

  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      <ChoiceRow
        label="Network"
        value={state.connectionType}
        optionLabels={{ wifi: 'Wi-Fi', cellular: 'Cellular', none: 'None' }}
        onChange={(connectionType) => updateDevice({ connectionType })}
      />
      <ToggleRow
        label="Location services"
        isOn={state.isPositioningEnabled}
        onChange={(isPositioningEnabled) => updateDevice({ isPositioningEnabled })}
      />
      <ToggleRow
        label="Screen reader"
        isOn={state.isScreenReaderEnabled}
        onChange={(isScreenReaderEnabled) => updateDevice({ isScreenReaderEnabled })}
      />
      <ToggleRow
        label="App is in the foreground"
        isOn={state.isForeground}
        onChange={(isForeground) => updateDevice({ isForeground })}
      />
      <div className="button-list">
        <button type="button" onClick={() => void runBackgroundTask()}>
          Run the background task
        </button>
        <button type="button" onClick={() => window.location.reload()}>
          Relaunch
        </button>
      </div>
    </section>
  );
}
