import { readFile } from 'node:fs/promises';

import type { Command } from 'commander';

import { addPublishCommand, type PublishArguments } from '../commands/publishCommand.js';
import type { ServerContext } from '../context.js';
import { printNotices } from '../notices/printNotices.js';
import type { JmaReportResult } from './jma.schemas.js';
import { publishJmaReport } from './jma.service.js';

const OUTCOME_MESSAGES: Record<JmaReportResult['outcome'], string> = {
  applied: 'The report changes no warning.',
  not_newer: 'The report is not newer than the last one received.',
  other_areas: "The report covers none of the city's jmaAreaCodes.",
  drill_or_test: 'The report is a drill or a test.',
};

async function publishReportFile(
  context: ServerContext,
  { filePath, publisher, isDryRun }: PublishArguments,
): Promise<void> {
  const xml = await readFile(filePath, 'utf8');
  const { outcome, notices } = await publishJmaReport(context, xml, { publisher, isDryRun });
  if (notices.length === 0) console.log(OUTCOME_MESSAGES[outcome]);
  await printNotices(context, notices, { isDryRun });
}

export function registerJmaCommands(program: Command): void {
  addPublishCommand(
    program,
    'jma-report',
    'publish the warnings that a JMA XML report changes',
    publishReportFile,
  );
}
