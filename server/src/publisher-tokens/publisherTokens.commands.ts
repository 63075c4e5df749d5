import type { Command } from 'commander';

import { runWithContext } from '../commands/runWithContext.js';
import { generateToken } from '../http/bearerTokens.js';
import { listActivePublisherTokens } from './publisherTokens.repository.js';
import { registerPublisherToken, revokePublisherToken } from './publisherTokens.service.js';

export function registerPublisherTokenCommands(program: Command): void {
  const group = program.command('token').description('manage publisher tokens');

  group
    .command('create <name>')
    .description('create a token and print it; it cannot be shown again')
    .action(async (name: string) => {
      const token = generateToken();
      await runWithContext((context) => registerPublisherToken(context, name, token));
      console.log(token);
    });

  group
    .command('list')
    .description('list the names of the active tokens')
    .action(async () => {
      const tokens = await runWithContext(({ database }) => listActivePublisherTokens(database));
      for (const { name, createdAt } of tokens) {
        console.log(`${name}\t${createdAt.toISOString()}`);
      }
    });

  group
    .command('revoke <name>')
    .description('revoke a token on every replica, with immediate effect')
    .action(async (name: string) => {
      await runWithContext((context) => revokePublisherToken(context, name));
      console.log(`Revoked the publisher token "${name}".`);
    });
}
