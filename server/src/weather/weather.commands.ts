import type { Command } from 'commander';

import { addPublishCommand, type PublishArguments } from '../commands/publishCommand.js';
import { readJsonFile } from '../commands/userFiles.js';
import type { ServerContext } from '../context.js';
import { forecastUploadSchema } from './weather.schemas.js';
import { publishForecasts } from './weather.service.js';

async function publishForecastFile(
  context: ServerContext,
  { filePath, publisher, isDryRun }: PublishArguments,
): Promise<void> {
  const upload = await readJsonFile(filePath, forecastUploadSchema);
  const { pointCount, expires } = await publishForecasts(context, upload, { publisher, isDryRun });
  console.log(`Points:  ${pointCount}\nExpires: ${expires}`);
  console.log(isDryRun ? 'Dry run: the forecast would be published.' : 'Published the forecast.');
}

export function registerWeatherCommands(program: Command): void {
  addPublishCommand(
    program,
    'forecast',
    'replace all forecasts with those in a JSON file',
    publishForecastFile,
  );
}
