import type { ApiClient } from '../api/client';
import { hasHttpStatus } from '../api/errors';

/** Delete all data waits for this request. */
const DELETE_TOKEN_TIMEOUT_MS = 5_000;

export interface PushApi {
  createToken(): Promise<string>;
  deleteToken(token: string): Promise<void>;
  createSubscription(token: string, topic: string): Promise<void>;
  deleteSubscription(token: string, topic: string): Promise<void>;
}

export function isUnknownTokenError(error: unknown): boolean {
  return hasHttpStatus(error, 401);
}

function createHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createPushApi(api: ApiClient): PushApi {
  return {
    async createToken() {
      const { token } = await api.sendRequest((client, signal) =>
        client.POST('/push/tokens', { signal }),
      );
      return token;
    },

    async deleteToken(token) {
      const headers = createHeaders(token);
      await api.sendRequest(
        (client, signal) => client.DELETE('/push/subscriptions', { headers, signal }),
        DELETE_TOKEN_TIMEOUT_MS,
      );
    },

    async createSubscription(token, topic) {
      const request = { params: { path: { topic } }, headers: createHeaders(token) };
      await api.sendRequest((client, signal) =>
        client.PUT('/push/subscriptions/{topic}', { ...request, signal }),
      );
    },

    async deleteSubscription(token, topic) {
      const request = { params: { path: { topic } }, headers: createHeaders(token) };
      await api.sendRequest((client, signal) =>
        client.DELETE('/push/subscriptions/{topic}', { ...request, signal }),
      );
    },
  };
}
