import type { PushService, PushStreamEvent } from '@/services/push.service';
import type { PublishedNotice } from '@/types/api';

import { createEmitter } from '../fakes/emitter';

/** Every token receives this topic without subscribing to it. */
export const CITY_WIDE_TOPIC = 'city';

type RequiredField =
  | 'id'
  | 'category'
  | 'level'
  | 'title'
  | 'body'
  | 'areaName'
  | 'areaGeo'
  | 'issuedAt'
  | 'expiresAt';

type NoticeInput = Pick<PublishedNotice, RequiredField> & Partial<PublishedNotice>;

export interface FakePushService extends PushService {
  /** Delivers `notice` if `topic` is subscribed. Its `meshCodes` default to the topic's mesh. */
  publish(topic: string, notice: NoticeInput): void;
  /** Sorted. */
  getTopics(): string[];
}

function completeNotice(topic: string, notice: NoticeInput): PublishedNotice {
  return {
    meshCodes: topic === CITY_WIDE_TOPIC ? [] : [topic.replace('mesh_', '')],
    alertLevel: null,
    hazardTypes: [],
    supersededNoticeId: null,
    isCancellation: false,
    isDrill: false,
    translations: {},
    ...notice,
  };
}

/** An in-memory PushService for one device. */
export function createFakePushService(): FakePushService {
  const messages = createEmitter<PublishedNotice>();
  const streamEvents = createEmitter<PushStreamEvent>();
  const topics = new Set<string>();
  let tokenNumber = 1;
  let isStreamRequested = false;

  return {
    onMessage: messages.subscribe,
    onStreamEvent: streamEvents.subscribe,
    getTopics: () => [...topics].sort(),
    retryPendingUnsubscribes: () => Promise.resolve(),

    async getToken() {
      return `fake-push-token-${tokenNumber}`;
    },

    async subscribe(topic) {
      topics.add(topic);
    },

    async unsubscribe(topic) {
      topics.delete(topic);
    },

    async unsubscribeAll() {
      isStreamRequested = false;
      topics.clear();
      tokenNumber += 1;
    },

    openStream() {
      if (isStreamRequested) return;
      isStreamRequested = true;
      streamEvents.emit('ready');
    },

    closeStream() {
      isStreamRequested = false;
    },

    publish(topic, notice) {
      const isSubscribed = topic === CITY_WIDE_TOPIC || topics.has(topic);
      if (isSubscribed) messages.emit(completeNotice(topic, notice));
    },
  };
}
