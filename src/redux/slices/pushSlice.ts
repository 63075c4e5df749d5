import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { StoredPush } from '@/validations/push.schemas';

export type PushConnectionState = 'disconnected' | 'connecting' | 'connected';

interface PushState extends StoredPush {
  connectionState: PushConnectionState;
  /** Not stored, so each launch renews the subscriptions and repairs any that the server lost. */
  acknowledgedTopics: string[];
}

const initialState: PushState = {
  connectionState: 'disconnected',
  acknowledgedTopics: [],
  topics: [],
  lastContactAt: null,
};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    setConnectionState(state, action: PayloadAction<PushConnectionState>) {
      state.connectionState = action.payload;
    },
    /** Takes epoch milliseconds and keeps the minute, so that most heartbeats cause no write. */
    recordServerContact(state, action: PayloadAction<number>) {
      state.lastContactAt = startOfMinute(action.payload).toISOString();
    },
    /** A request for the topic is about to be sent, so its state on the server is unknown. */
    markTopicPending(state, { payload: topic }: PayloadAction<string>) {
      if (!state.topics.includes(topic)) state.topics.push(topic);
      state.acknowledgedTopics = state.acknowledgedTopics.filter((other) => other !== topic);
    },
    acknowledgeTopic(state, { payload: topic }: PayloadAction<string>) {
      state.acknowledgedTopics.push(topic);
    },
    removeTopic(state, { payload: topic }: PayloadAction<string>) {
      state.topics = state.topics.filter((other) => other !== topic);
    },
    clearTopics(state) {
      state.topics = [];
      state.acknowledgedTopics = [];
    },
  },
  selectors: {
    selectLastContactAt: (state) => state.lastContactAt,
  },
});

export const {
  setConnectionState,
  recordServerContact,
  markTopicPending,
  acknowledgeTopic,
  removeTopic,
  clearTopics,
} = pushSlice.actions;
export const { selectLastContactAt } = pushSlice.selectors;
