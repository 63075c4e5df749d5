import { Command } from 'commander';

import { reportFatalError } from './commands/reportFatalError.js';
import { registerDataPackCommands } from './datapack/datapack.commands.js';
import { registerDatabaseCommands } from './db/db.commands.js';
import { registerFacilityCommands } from './facilities/facilities.commands.js';
import { registerFacilityStatusCommands } from './facility-status/facilityStatus.commands.js';
import { registerJmaCommands } from './jma/jma.commands.js';
import { registerNoticeCommands } from './notices/notices.commands.js';
import { registerPublisherTokenCommands } from './publisher-tokens/publisherTokens.commands.js';
import { registerSedimentRiskCommands } from './sediment-risk/sedimentRisk.commands.js';
import { registerWeatherCommands } from './weather/weather.commands.js';

const program = new Command('shirube').description('Administer a Shirube server');

registerDatabaseCommands(program);
registerPublisherTokenCommands(program);
registerNoticeCommands(program);
registerFacilityCommands(program);
registerDataPackCommands(program);
registerFacilityStatusCommands(program);
registerWeatherCommands(program);
registerSedimentRiskCommands(program);
registerJmaCommands(program);

program.parseAsync().catch(reportFatalError);
