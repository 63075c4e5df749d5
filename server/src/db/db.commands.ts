import type { Command } from 'commander';

import { runWithContext } from '../commands/runWithContext.js';
import { migrateDatabase } from './migrate.js';

export function registerDatabaseCommands(program: Command): void {
  program
    .command('db')
    .description('manage the database')
    .command('migrate')
    .description('create the database if it is absent and apply pending migrations')
    .action(async () => {
      await runWithContext(({ config }) => migrateDatabase(config));
      console.log('The database is up to date.');
    });
}
