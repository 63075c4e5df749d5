import type { Command } from 'commander';

import { addPublishCommand, type PublishArguments } from '../commands/publishCommand.js';
import { runWithContext } from '../commands/runWithContext.js';
import { readJsonFile } from '../commands/userFiles.js';
import type { ServerContext } from '../context.js';
import { CLI_PUBLISHER } from '../publisher-tokens/publisher.js';
import { noticeInputSchema } from './noticeInput.schemas.js';
import { listNotices, type ListedNotice } from './notices.repository.js';
import { cancelNotice, publishNotice } from './notices.service.js';
import { printNotices } from './printNotices.js';

const LIST_HEADERS = ['id', 'issuedAt', 'state', 'category', 'level', 'publisher', 'title'];

function getStateLabel({ notice, isActive, isSuperseded }: ListedNotice): string {
  if (isActive) {
    return 'active';
  }
  if (notice.isCancellation) {
    return 'cancellation';
  }
  return isSuperseded ? 'superseded' : 'expired';
}

function formatListRow(listedNotice: ListedNotice): string {
  const { id, issuedAt, category, level, title, isDrill } = listedNotice.notice;
  return [
    id,
    issuedAt,
    getStateLabel(listedNotice),
    category,
    isDrill ? `${level} (drill)` : level,
    listedNotice.publisherName ?? CLI_PUBLISHER.name,
    title.replace(/\p{Cc}+/gu, ' '),
  ].join('\t');
}

async function publishNoticeFile(
  context: ServerContext,
  { filePath, publisher, isDryRun }: PublishArguments,
): Promise<void> {
  const input = await readJsonFile(filePath, noticeInputSchema);
  const { notice, isCreated } = await publishNotice(context, input, { publisher, isDryRun });
  if (isCreated) {
    await printNotices(context, [notice], { isDryRun });
  } else {
    console.log(`Notice "${notice.id}" was already published at ${notice.issuedAt}.`);
  }
}

export function registerNoticeCommands(program: Command): void {
  const group = program.command('notices').description('inspect and cancel notices');

  group
    .command('list')
    .description('list notices, oldest first, as tab-separated values')
    .option('--active', 'omit expired and superseded notices and cancellations', false)
    .action(async ({ active }: { active: boolean }) => {
      const notices = await runWithContext(({ database, getNow }) =>
        listNotices(database, { now: getNow(), isActiveOnly: active }),
      );
      console.log([LIST_HEADERS.join('\t'), ...notices.map(formatListRow)].join('\n'));
    });

  group
    .command('cancel <id>')
    .description('publish a cancellation that lifts the notice')
    .action((id: string) =>
      runWithContext(async (context) => {
        const { notice } = await cancelNotice(context, id, { publisher: CLI_PUBLISHER });
        await printNotices(context, [notice], { isDryRun: false });
      }),
    );

  addPublishCommand(program, 'notice', 'publish a notice from a JSON file', publishNoticeFile);
}
