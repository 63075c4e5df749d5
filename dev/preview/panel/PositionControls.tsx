import { type ReactElement, useState, useSyncExternalStore } from 'react';

import type { Coordinate } from '@/types/api';

import type { PositionPreset } from '../positionPresets';
import { STANDING_STATE, WALKING_STATE } from '../walking';
import type { ControlProps } from './controlProps';
import { CoordinateForm } from './CoordinateForm';
import { PositionMap } from './PositionMap';
import { SliderRow } from './SliderRow';
import { ToggleRow } from './ToggleRow';

const STALE_FIX_AGE_MS = 600_000;

const PRESET_LABELS: Record<PositionPreset, string> = {
  cityHall: 'City hall',
  floodZone: 'Flood zone',
  sedimentZone: 'Sediment zone',
  outsideCity: 'Outside the city',
  abroad: 'Outside Japan',
};

export function PositionControls({ preview, state }: ControlProps): ReactElement {
  const { services, store, updateDevice } = preview;
  const pack = useSyncExternalStore(store.subscribe, services.dataPack.getLoadedPack);
  const [errorText, setErrorText] = useState('');

  function moveDevice(position: Coordinate | null): void {
    setErrorText('');
    updateDevice({ position, ...STANDING_STATE });
  }

  async function moveToPreset(preset: PositionPreset): Promise<void> {
    const position = await preview.findPosition(preset);
    if (position) moveDevice(position);
    else setErrorText('There is no such zone near this city hall.');
  }

  return (
    <section aria-label="Position">
      <h2>Position</h2>
      <div className="position-map">
        {pack ? (
          <PositionMap
            services={services}
            pack={pack}
            position={state.position}
            onPress={moveDevice}
          />
        ) : (
          <p>Download the city’s data in the app, then click here to move.</p>
        )}
      </div>
      <div className="button-list">
        {(Object.keys(PRESET_LABELS) as PositionPreset[]).map((preset) => (
          <button
            key={preset}
            type="button"
            disabled={!pack}
            onClick={() => void moveToPreset(preset)}>
            {PRESET_LABELS[preset]}
          </button>
        ))}
        <button type="button" onClick={() => moveDevice(null)}>
          No fix
        </button>
      </div>
      {errorText && <p role="alert">{errorText}</p>}
      <CoordinateForm position={state.position} onSubmit={moveDevice} />
      <ToggleRow
        label="Walk toward the target"
        isOn={state.speedMps === WALKING_STATE.speedMps}
        onChange={(isWalking) => updateDevice(isWalking ? WALKING_STATE : STANDING_STATE)}
      />
      <SliderRow
        label="Accuracy"
        value={state.accuracyM ?? 0}
        min={3}
        max={150}
        unit=" m"
        onChange={(accuracyM) => updateDevice({ accuracyM })}
      />
      <ToggleRow
        label="Fix is 10 minutes old"
        isOn={state.fixAgeMs > 0}
        onChange={(isStale) => updateDevice({ fixAgeMs: isStale ? STALE_FIX_AGE_MS : 0 })}
      />
    </section>
  );
}
