import { Command } from 'commander';

import { reportFatalError } from './commands/reportFatalError.js';
import { registerDatabaseCommands } from './db/db.commands.js';
import { registerNoticeCommands } from './notices/notices.commands.js';
import { registerPublisherTokenCommands } from './publisher-tokens/publisherTokens.commands.js';

const program = new Command('shirube').description('Administer a Shirube server');

registerDatabaseCommands(program);
registerPublisherTokenCommands(program);
registerNoticeCommands(program);

program.parseAsync().catch(reportFatalError);
