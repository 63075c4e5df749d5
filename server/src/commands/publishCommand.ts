import type { Command, OptionValues } from 'commander';

import type { ServerContext } from '../context.js';
import { CLI_PUBLISHER, type Publisher } from '../publisher-tokens/publisher.js';
import { runWithContext } from './runWithContext.js';
import { resolveUserPath } from './userFiles.js';

export interface PublishArguments {
  /** An absolute path. */
  filePath: string;
  isDryRun: boolean;
  publisher: Publisher;
  /** Includes the options added to the returned command. */
  options: OptionValues;
}

/** Adds `publish <name> <file> [--dry-run]` to `program`. */
export function addPublishCommand(
  program: Command,
  name: string,
  description: string,
  action: (context: ServerContext, publishArguments: PublishArguments) => Promise<void>,
): Command {
  const group =
    program.commands.find((command) => command.name() === 'publish') ??
    program.command('publish').description('publish the content of a file to residents');

  return group
    .command(`${name} <file>`)
    .description(description)
    .option('--dry-run', 'validate and print what would be published, and change nothing')
    .action((file: string, options: OptionValues) =>
      runWithContext((context) =>
        action(context, {
          filePath: resolveUserPath(file),
          isDryRun: options.dryRun === true,
          publisher: CLI_PUBLISHER,
          options,
        }),
      ),
    );
}
