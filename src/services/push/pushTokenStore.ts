import { Mutex } from 'async-mutex';

import type { StorageService } from '../storage.service';
import { isUnknownTokenError, type PushApi } from './pushApi';

const TOKEN_KEY = 'push:token';
/** Followed by the token. A retired token is out of use, but the server still has to delete it. */
const RETIRED_TOKEN_KEY_PREFIX = 'push:retiredToken:';

export interface PushTokenStore {
  getToken(): Promise<string>;
  /** Removes a token that the server does not know, unless it has already been replaced. */
  discardToken(token: string): Promise<void>;
  /** Takes the current token out of use and tries once to delete it on the server. */
  retireToken(): Promise<void>;
  /** Never rejects. A token whose deletion fails stays for the next call. */
  deleteRetiredTokens(): Promise<void>;
}

/** A storage failure never stops delivery: the token then lasts as long as the process. */
export function createPushTokenStore(pushApi: PushApi, storage: StorageService): PushTokenStore {
  const mutex = new Mutex();
  /** Undefined until storage has been read. */
  let currentToken: string | null | undefined;

  async function readToken(): Promise<string | null> {
    if (currentToken === undefined) {
      currentToken = await storage.getItem(TOKEN_KEY).catch(() => null);
    }
    return currentToken;
  }

  async function createToken(): Promise<string> {
    const token = await pushApi.createToken();
    currentToken = token;
    await storage.setItem(TOKEN_KEY, token).catch(() => undefined);
    return token;
  }

  async function removeToken(): Promise<void> {
    currentToken = null;
    await storage.multiRemove([TOKEN_KEY]);
  }

  async function deleteRetiredToken(token: string): Promise<void> {
    try {
      await pushApi.deleteToken(token);
    } catch (error) {
      if (!isUnknownTokenError(error)) throw error;
    }
    await storage.multiRemove([`${RETIRED_TOKEN_KEY_PREFIX}${token}`]);
  }

  return {
    getToken: () => mutex.runExclusive(async () => (await readToken()) ?? createToken()),

    discardToken: (token) =>
      mutex.runExclusive(async () => {
        if (token === currentToken) await removeToken().catch(() => undefined);
      }),

    retireToken: () =>
      mutex.runExclusive(async () => {
        const token = await readToken();
        if (token !== null) {
          await storage
            .setItem(`${RETIRED_TOKEN_KEY_PREFIX}${token}`, token)
            .catch(() => undefined);
          await deleteRetiredToken(token).catch(() => undefined);
        }
        await removeToken();
      }),

    async deleteRetiredTokens() {
      const keys = await storage.getAllKeys().catch(() => []);
      await Promise.allSettled(
        keys
          .filter((key) => key.startsWith(RETIRED_TOKEN_KEY_PREFIX))
          .map((key) => deleteRetiredToken(key.slice(RETIRED_TOKEN_KEY_PREFIX.length))),
      );
    },
  };
}
