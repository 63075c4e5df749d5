import { extname } from 'node:path';

import type { Command } from 'commander';

import { addPublishCommand, type PublishArguments } from '../commands/publishCommand.js';
import { readJsonFile } from '../commands/userFiles.js';
import type { ServerContext } from '../context.js';
import { printNotices } from '../notices/printNotices.js';
import { parseObservationTime, readSedimentTable } from './readSedimentTable.js';
import { sedimentRiskUploadSchema, type SedimentRiskUpload } from './sedimentRisk.schemas.js';
import { publishSedimentRisk } from './sedimentRisk.service.js';

async function readUpload(filePath: string, now: Date): Promise<SedimentRiskUpload> {
  if (extname(filePath).toLowerCase() === '.json') {
    return readJsonFile(filePath, sedimentRiskUploadSchema);
  }
  const { cells, observedAt, warnings } = await readSedimentTable(filePath);
  for (const warning of warnings) console.warn(`warning: ${warning}`);
  return { cells, observedAt: observedAt ?? now.toISOString() };
}

async function publishSedimentFile(
  context: ServerContext,
  { filePath, publisher, isDryRun, options }: PublishArguments,
): Promise<void> {
  const upload = await readUpload(filePath, context.getNow());
  if (typeof options.observedAt === 'string') {
    upload.observedAt = parseObservationTime(options.observedAt);
  }
  const { notices, ignoredCellCount } = await publishSedimentRisk(context, upload, {
    publisher,
    isDryRun,
  });
  console.log(`Observed at: ${upload.observedAt}`);
  console.log(`Cells:       ${upload.cells.length} (${ignoredCellCount} ignored as not newer)\n`);
  await printNotices(context, notices, { isDryRun });
}

export function registerSedimentRiskCommands(program: Command): void {
  addPublishCommand(
    program,
    'sediment-risk',
    'publish the sediment risk per mesh from a JSON, CSV, TSV or xlsx file',
    publishSedimentFile,
  ).option(
    '--observed-at <time>',
    'the observation time (default: the time in the file, else now)',
  );
}
