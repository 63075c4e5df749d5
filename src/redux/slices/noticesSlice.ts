import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { PublishedNotice } from '@/types/api';
import type { FeedPosition } from '@/types/notices';
import type { StoredNotices } from '@/validations/notices.schemas';

interface NoticesState extends StoredNotices {
  /** In arrival order. NoticeStorage stores these, one row each. */
  items: PublishedNotice[];
  /** False until the stored rows have been read. */
  isLoaded: boolean;
  /** The outcome of the latest fetch that has finished since launch. */
  fetchResult: 'none' | 'succeeded' | 'failed';
}

const initialState: NoticesState = {
  items: [],
  isLoaded: false,
  fetchResult: 'none',
  receivedIds: [],
  readIds: [],
  liftedIds: [],
  feedPosition: null,
};

/** A shallow freeze stops Immer from visiting every polygon vertex. */
function freezeNotices(notices: PublishedNotice[]): PublishedNotice[] {
  return notices.map((notice) => freeze(notice));
}

function appendMissingIds(targetIds: string[], ids: string[]): void {
  const existingIds = new Set(targetIds);
  ids.filter((id) => !existingIds.has(id)).forEach((id) => targetIds.push(id));
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    setLoadedNotices(state, action: PayloadAction<PublishedNotice[]>) {
      state.items = freezeNotices(action.payload);
      state.isLoaded = true;
    },
    addNotices(state, action: PayloadAction<PublishedNotice[]>) {
      freezeNotices(action.payload).forEach((notice) => state.items.push(notice));
      // A notice that the server sends again is lifted only if its lift arrives again too.
      const addedIds = new Set(action.payload.map(({ id }) => id));
      state.liftedIds = state.liftedIds.filter((id) => !addedIds.has(id));
    },
    removeNotices(state, action: PayloadAction<string[]>) {
      const removedIds = new Set(action.payload);
      state.items = state.items.filter(({ id }) => !removedIds.has(id));
      state.receivedIds = state.receivedIds.filter((id) => !removedIds.has(id));
      state.readIds = state.readIds.filter((id) => !removedIds.has(id));
      state.liftedIds = state.liftedIds.filter((id) => !removedIds.has(id));
    },
    markNoticesReceived(state, action: PayloadAction<string[]>) {
      appendMissingIds(state.receivedIds, action.payload);
    },
    markNoticesRead(state, action: PayloadAction<string[]>) {
      appendMissingIds(state.readIds, action.payload);
    },
    markNoticesLifted(state, action: PayloadAction<string[]>) {
      appendMissingIds(state.liftedIds, action.payload);
    },
    setFeedPosition(state, action: PayloadAction<FeedPosition>) {
      state.feedPosition = action.payload;
    },
    setFetchResult(state, action: PayloadAction<NoticesState['fetchResult']>) {
      state.fetchResult = action.payload;
    },
  },
});

export const {
  setLoadedNotices,
  addNotices,
  removeNotices,
  markNoticesReceived,
  markNoticesRead,
  markNoticesLifted,
  setFeedPosition,
  setFetchResult,
} = noticesSlice.actions;
