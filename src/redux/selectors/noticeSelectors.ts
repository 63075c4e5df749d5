import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { createSuccessorIndex, findActiveNotices } from '@/domain/notices/noticeState';
import { compareMostUrgentFirst, compareNewestFirst } from '@/domain/notices/urgency';
import type { PublishedNotice } from '@/types/api';

import type { RootState } from '../rootReducer';

/** Each mounted `useCurrentTime` passes its own `nowMs`. */
const CLOCK_CACHE_SIZE = 16;

const selectNoticeItems = (state: RootState): PublishedNotice[] => state.notices.items;

/** Newest first. Of two notices issued in the same instant, the later arrival is first. */
export const selectNotices = createSelector([selectNoticeItems], (notices) =>
  [...notices].reverse().sort(compareNewestFirst),
);

export function selectNoticeById(state: RootState, noticeId: string): PublishedNotice | undefined {
  return state.notices.items.find(({ id }) => id === noticeId);
}

export const selectSuccessorIndex = createSelector([selectNoticeItems], createSuccessorIndex);

/** Most urgent first. The array keeps its identity until a notice starts or ends. */
export const selectActiveNotices = createSelector(
  [selectNoticeItems, (_state: RootState, nowMs: number) => nowMs],
  (notices, nowMs) => findActiveNotices(notices, nowMs).sort(compareMostUrgentFirst),
  {
    memoize: lruMemoize,
    memoizeOptions: { maxSize: CLOCK_CACHE_SIZE, resultEqualityCheck: shallowEqual },
  },
);

export const selectReadNoticeIds = createSelector(
  [(state: RootState) => state.notices.readIds],
  (readIds): ReadonlySet<string> => new Set(readIds),
);

export const selectUnreadNoticeCount = createSelector(
  [selectNoticeItems, selectReadNoticeIds],
  (notices, readIds) => notices.filter(({ id }) => !readIds.has(id)).length,
);

/** The notices that were received earlier, but whose row was missing or unreadable at launch. */
export const selectLostNoticeIds = createSelector(
  [selectNoticeItems, (state: RootState) => state.notices.receivedIds],
  (notices, receivedIds) => {
    const loadedIds = new Set(notices.map(({ id }) => id));
    return receivedIds.filter((id) => !loadedIds.has(id));
  },
);

/** While true, an order can be missing, or can look current although it has been superseded. */
export function selectHasLostNotices(state: RootState): boolean {
  return state.notices.isLoaded && selectLostNoticeIds(state).length > 0;
}
