import type { ServerContext } from '../context.js';
import { createBatchLoader } from '../db/batches.js';
import { generateToken, hashToken } from '../http/bearerTokens.js';
import { subtractDays } from '../time.js';
import { findPushTokens, insertPushToken, markPushTokensUsed } from './pushTokens.repository.js';

/** Resolves to the token's id, or `undefined` for an unknown token. */
export type PushTokenAuthenticator = (token: string) => Promise<number | undefined>;

export async function createPushToken({
  residentDatabase,
  getNow,
}: ServerContext): Promise<string> {
  const token = generateToken();
  await insertPushToken(residentDatabase, { tokenHash: hashToken(token), lastUsedAt: getNow() });
  return token;
}

async function authenticateBatch(
  { residentDatabase, getNow }: ServerContext,
  tokenHashes: readonly string[],
): Promise<(number | undefined)[]> {
  const rows = await findPushTokens(residentDatabase, tokenHashes);

  const now = getNow();
  const staleBefore = subtractDays(now, 1);
  const staleIds = rows.filter(({ lastUsedAt }) => lastUsedAt < staleBefore).map(({ id }) => id);
  if (staleIds.length > 0) {
    await markPushTokensUsed(residentDatabase, staleIds, now);
  }

  const idByHash = new Map(rows.map(({ tokenHash, id }) => [tokenHash, id]));
  return tokenHashes.map((tokenHash) => idByHash.get(tokenHash));
}

/** Looks up concurrent tokens in one query, and records their use. */
export function createPushTokenAuthenticator(context: ServerContext): PushTokenAuthenticator {
  const loadTokenId = createBatchLoader((tokenHashes: readonly string[]) =>
    authenticateBatch(context, tokenHashes),
  );
  return (token) => loadTokenId(hashToken(token));
}
