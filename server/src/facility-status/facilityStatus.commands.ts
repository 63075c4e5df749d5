import type { Command } from 'commander';
import { z } from 'zod';

import { addPublishCommand, type PublishArguments } from '../commands/publishCommand.js';
import { readJsonFile } from '../commands/userFiles.js';
import type { ServerContext } from '../context.js';
import { facilityStatusChangeSchema } from './facilityStatus.schemas.js';
import { publishFacilityStatuses } from './facilityStatus.service.js';

/** A file holds one change, an array of changes, or the body of `GET /facilities/status`. */
function listChanges(json: unknown): unknown {
  if (typeof json === 'object' && json !== null && 'statuses' in json) return json.statuses;
  return Array.isArray(json) ? json : [json];
}

const statusFileSchema = z.preprocess(listChanges, z.array(facilityStatusChangeSchema).min(1));

async function publishStatusFile(
  context: ServerContext,
  { filePath, publisher, isDryRun }: PublishArguments,
): Promise<void> {
  const changes = await readJsonFile(filePath, statusFileSchema);
  const published = await publishFacilityStatuses(context, changes, { publisher, isDryRun });
  for (const { facility, status } of published) {
    console.log([facility.id, facility.type, status.openStatus, facility.name].join('\t'));
  }
  const countText = published.length === 1 ? '1 status' : `${published.length} statuses`;
  console.log(isDryRun ? `Dry run: ${countText} would be published.` : `Published ${countText}.`);
}

export function registerFacilityStatusCommands(program: Command): void {
  addPublishCommand(
    program,
    'facility-status',
    'publish open statuses from a JSON file',
    publishStatusFile,
  );
}
