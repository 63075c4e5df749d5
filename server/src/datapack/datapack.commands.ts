import type { Command } from 'commander';

import { runWithContext } from '../commands/runWithContext.js';
import { resolveUserPath } from '../commands/userFiles.js';

export function registerDataPackCommands(program: Command): void {
  program
    .command('datapack')
    .description('Manage the data pack that the app downloads')
    .command('build')
    .description("Build a data pack from a city's files and publish it")
    .argument('<city.json>', 'the city configuration file')
    .action(async (cityConfigFile: string) => {
      // Loaded on demand, so that no other command needs Mapnik or GDAL.
      const { buildDataPack } = await import('../pack-builder/buildDataPack.js');
      await runWithContext((context) =>
        buildDataPack(context, resolveUserPath(cityConfigFile), console.log),
      );
    });
}
