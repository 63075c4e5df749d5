import type { PublishedNotice } from '@/types/api';

import type { ApiClient } from './api/client';
import type { NetworkService } from './network.service';
import type { PushService, PushStreamEvent } from './push.service';
import { createPushApi, isUnknownTokenError } from './push/pushApi';
import { createPushStream } from './push/pushStream';
import { createPushTokenStore } from './push/pushTokenStore';
import type { StorageService } from './storage.service';

interface CityPushDependencies {
  api: ApiClient;
  network: NetworkService;
  storage: StorageService;
}

/** The PushService on the city's own server: HTTP for subscriptions, a WebSocket for notices. */
export function createCityPushService({
  api,
  network,
  storage,
}: CityPushDependencies): PushService {
  const noticeHandlers = new Set<(notice: PublishedNotice) => void>();
  const eventHandlers = new Set<(event: PushStreamEvent) => void>();
  const pushApi = createPushApi(api);
  const tokenStore = createPushTokenStore(pushApi, storage);
  const stream = createPushStream({
    openSocket: () => network.openWebSocket(`${api.baseUrl.replace(/^http/, 'ws')}/push/stream`),
    tokenStore,
    onNotice: (notice) => noticeHandlers.forEach((handler) => handler(notice)),
    onEvent: (event) => eventHandlers.forEach((handler) => handler(event)),
  });

  async function sendWithToken(sendRequest: (token: string) => Promise<void>): Promise<void> {
    const token = await tokenStore.getToken();
    try {
      await sendRequest(token);
    } catch (error) {
      if (isUnknownTokenError(error)) {
        await tokenStore.discardToken(token);
        // A socket that was authenticated with the lost token would receive no mesh notices.
        stream.dropConnection();
      }
      throw error;
    }
  }

  return {
    getToken: tokenStore.getToken,
    retryPendingUnsubscribes: tokenStore.deleteRetiredTokens,
    openStream: stream.openStream,
    closeStream: stream.closeStream,

    subscribe: (topic) => sendWithToken((token) => pushApi.createSubscription(token, topic)),

    unsubscribe: (topic) => sendWithToken((token) => pushApi.deleteSubscription(token, topic)),

    unsubscribeAll() {
      stream.closeStream();
      return tokenStore.retireToken();
    },

    onMessage(handler) {
      noticeHandlers.add(handler);
      return () => noticeHandlers.delete(handler);
    },

    onStreamEvent(handler) {
      eventHandlers.add(handler);
      return () => eventHandlers.delete(handler);
    },
  };
}
