import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../src/context.js';
import type { Coordinate } from '../src/geo/geo.schemas.js';
import { getMeshCode } from '../src/geo/mesh.js';
import { listNotices } from '../src/notices/notices.repository.js';
import type { Notice } from '../src/notices/notices.schemas.js';
import { cancelNotice, publishNotice } from '../src/notices/notices.service.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';
import { buildSedimentNotice } from '../src/sediment-risk/buildSedimentNotice.js';
import { HOUR_MS } from '../src/time.js';
import {
  buildEvacuationInstruction,
  RAIN_ADVISORY,
  SHELTERS_OPEN,
  type ScenarioNotice,
} from './scenarioNotices.js';
import { publishNearestStatuses } from './shelterStatuses.js';

export const SCENARIO_STEPS = [
  'advisory',
  'sediment-alert',
  'shelters-open',
  'evacuation-instruction',
  'lift',
] as const;

const ID_PREFIX = 'scenario-';
const VALIDITY_MS = 6 * HOUR_MS;
const PUBLISH_OPTIONS = { publisher: CLI_PUBLISHER };

async function listActiveScenarioNotices({ database, getNow }: ServerContext): Promise<Notice[]> {
  const listed = await listNotices(database, { now: getNow(), isActiveOnly: true });
  return listed.map(({ notice }) => notice).filter(({ id }) => id.startsWith(ID_PREFIX));
}

/** Each step has its own category, so a replayed step supersedes its previous notice. */
async function publishStepNotice(context: ServerContext, input: ScenarioNotice): Promise<Notice[]> {
  const previous = (await listActiveScenarioNotices(context)).find(
    ({ category }) => category === input.category,
  );
  const { notice } = await publishNotice(
    context,
    {
      ...input,
      id: `${ID_PREFIX}${randomUUID()}`,
      expiresAt: new Date(context.getNow().getTime() + VALIDITY_MS).toISOString(),
      supersededNoticeId: previous?.id,
      meshCodes: [...(previous?.meshCodes ?? []), ...(input.meshCodes ?? [])],
    },
    PUBLISH_OPTIONS,
  );
  return [notice];
}

async function liftAlerts(context: ServerContext): Promise<Notice[]> {
  const alerts = (await listActiveScenarioNotices(context)).filter(
    ({ category }) => category !== 'general',
  );
  const cancellations: Notice[] = [];
  for (const { id } of alerts) {
    cancellations.push((await cancelNotice(context, id, PUBLISH_OPTIONS)).notice);
  }
  return cancellations;
}

/** Plays one step of the heavy-rain scenario around `center` and returns the published notices. */
export async function playScenarioStep(
  context: ServerContext,
  step: (typeof SCENARIO_STEPS)[number],
  center: Coordinate,
): Promise<Notice[]> {
  switch (step) {
    case 'advisory':
      return publishStepNotice(context, RAIN_ADVISORY);
    case 'sediment-alert':
      return publishStepNotice(
        context,
        buildSedimentNotice(getMeshCode(center), 4, context.getNow()),
      );
    case 'shelters-open':
      await publishNearestStatuses(context, center, [
        'open',
        'full',
        'open',
        'open',
        'open',
        'open',
        'open',
        'open',
      ]);
      return publishStepNotice(context, SHELTERS_OPEN);
    case 'evacuation-instruction':
      return publishStepNotice(context, buildEvacuationInstruction(center));
    case 'lift':
      return liftAlerts(context);
  }
}
