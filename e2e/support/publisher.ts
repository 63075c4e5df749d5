import type { Coordinate } from '@/types/api';

import type { ScenarioStep } from '../../dev/preview/previewConstants';
import { API_URL } from './environment';

/** The token that the server's development entry creates. */
const PUBLISHER_TOKEN = 'dev-publisher-token';

/** Resolves to the response's JSON, and rejects on a status other than 2xx. */
export async function sendPublisherRequest(method: 'POST' | 'PUT', path: string, body: unknown) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { Authorization: `Bearer ${PUBLISHER_TOKEN}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function playScenarioStep(step: ScenarioStep, center: Coordinate): Promise<void> {
  await sendPublisherRequest('POST', `/dev/scenario/${step}`, center);
}
