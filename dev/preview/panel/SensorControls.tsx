import type { ReactElement } from 'react';

import type { ControlProps } from './controlProps';
import { SliderRow } from './SliderRow';
import { ToggleRow } from './ToggleRow';

const CALIBRATED_GRADE = 3;

export function SensorControls({ preview: { updateDevice }, state }: ControlProps): ReactElement {
  return (
    <section aria-label="Sensors">
      <h2>Sensors</h2>
      <SliderRow
        label="Heading"
        value={state.magneticHeadingDeg}
        min={0}
        max={359}
        unit="°"
        onChange={(magneticHeadingDeg) => updateDevice({ magneticHeadingDeg })}
      />
      <ToggleRow
        label="Compass is calibrated"
        isOn={state.headingAccuracyGrade === CALIBRATED_GRADE}
        onChange={(isOn) => updateDevice({ headingAccuracyGrade: isOn ? CALIBRATED_GRADE : 0 })}
      />
      <ToggleRow
        label="Has a magnetometer"
        isOn={state.hasMagnetometer}
        onChange={(hasMagnetometer) => updateDevice({ hasMagnetometer })}
      />
      <ToggleRow
        label="Camera works"
        isOn={state.hasCamera}
        onChange={(hasCamera) => updateDevice({ hasCamera })}
      />
    </section>
  );
}
