import { type ReactElement, useSyncExternalStore } from 'react';

import type { Preview } from '../createPreview';
import { PermissionControls } from './PermissionControls';
import { PositionControls } from './PositionControls';
import { ScenarioControls } from './ScenarioControls';
import { SensorControls } from './SensorControls';
import { SystemControls } from './SystemControls';

interface ControlPanelProps {
  preview: Preview;
}

export function ControlPanel({ preview }: ControlPanelProps): ReactElement {
  const state = useSyncExternalStore(preview.device.subscribe, preview.device.getState);

  return (
    <div className="panel-columns">
      <div>
        <PositionControls preview={preview} state={state} />
        <SensorControls preview={preview} state={state} />
      </div>
      <div>
        <ScenarioControls preview={preview} state={state} />
        <SystemControls preview={preview} state={state} />
        <PermissionControls preview={preview} state={state} />
      </div>
    </div>
  );
}
