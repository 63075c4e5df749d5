import type { ServerContext } from '../context.js';
import { getDatabaseErrorCode } from '../db/databaseErrors.js';
import { hashToken } from '../http/bearerTokens.js';
import { insertPublisherToken, markPublisherTokenRevoked } from './publisherTokens.repository.js';
import { MAX_TOKEN_NAME_LENGTH } from './publisherTokens.table.js';

const TOKEN_NAME_PATTERN = /^[\p{L}\p{N}]\P{C}*$/u;

/** Stores the hash of `token` under `name`. */
export async function registerPublisherToken(
  { database, getNow }: ServerContext,
  name: string,
  token: string,
): Promise<void> {
  if (name.length > MAX_TOKEN_NAME_LENGTH || !TOKEN_NAME_PATTERN.test(name)) {
    throw new Error(
      `name must start with a letter or digit and have at most ${MAX_TOKEN_NAME_LENGTH} printable characters`,
    );
  }
  try {
    await insertPublisherToken(database, {
      name,
      tokenHash: hashToken(token),
      createdAt: getNow(),
    });
  } catch (error) {
    throw getDatabaseErrorCode(error) === 'ER_DUP_ENTRY'
      ? new Error(`An active publisher token named "${name}" exists; revoke it first`)
      : error;
  }
}

export async function revokePublisherToken(context: ServerContext, name: string): Promise<void> {
  if (!(await markPublisherTokenRevoked(context.database, name, context.getNow()))) {
    throw new Error(`No active publisher token is named "${name}"`);
  }
}
