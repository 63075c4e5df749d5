import { type ReactElement, useState } from 'react';

import { SCENARIO_STEPS, type ScenarioStep } from '../previewConstants';
import type { ControlProps } from './controlProps';

const STEP_LABELS: Record<ScenarioStep, string> = {
  advisory: 'Advisory',
  'sediment-alert': 'Sediment alert',
  'shelters-open': 'Shelters open',
  'evacuation-instruction': 'Evacuation instruction',
  lift: 'Lift',
};

export function ScenarioControls({ preview, state: { position } }: ControlProps): ReactElement {
  const [statusText, setStatusText] = useState(
    'The city publishes each step at the phone’s position.',
  );

  // The request is the publisher's, so it bypasses the phone's network.
  async function publishStep(step: ScenarioStep): Promise<void> {
    const { baseUrl } = preview.services.api;
    try {
      const response = await fetch(`${baseUrl}/dev/scenario/${step}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(position),
      });
      setStatusText(
        response.ok ? `Published: ${STEP_LABELS[step]}.` : (await response.json()).error.message,
      );
    } catch {
      setStatusText(`The server at ${baseUrl} did not answer.`);
    }
  }

  return (
    <section aria-label="Heavy-rain scenario">
      <h2>Heavy-rain scenario</h2>
      <div className="button-list scenario-steps">
        {SCENARIO_STEPS.map((step, index) => (
          <button
            key={step}
            type="button"
            disabled={position === null}
            onClick={() => void publishStep(step)}>
            <span aria-hidden>{index + 1}</span>
            {STEP_LABELS[step]}
          </button>
        ))}
      </div>
      <p role="status">{statusText}</p>
    </section>
  );
}
