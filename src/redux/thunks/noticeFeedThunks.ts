import { createCatchUpQuery, isCursorValid } from '@/domain/notices/feedPosition';
import { isPastRetention } from '@/domain/notices/retention';
import type { NoticeQuery } from '@/services/content.service';
import type { PublishedNotice } from '@/types/api';

import type { RootState } from '../rootReducer';
import { selectIsDeliveryEnabled, selectMeshSet } from '../selectors/deliverySelectors';
import { selectActiveNotices, selectLostNoticeIds } from '../selectors/noticeSelectors';
import { setFetchResult } from '../slices/noticesSlice';
import { recordServerContact } from '../slices/pushSlice';
import type { AppThunk } from '../store';
import { deleteNotices, loadStoredNotices } from './noticeStorageThunks';
import { receiveNotices } from './receiveNotices';

/** Delivers nothing before the last page, because a later page can lift an order on an earlier one. */
function fetchAllPages(query: NoticeQuery): AppThunk<Promise<PublishedNotice[]>> {
  return async (dispatch, getState, { content }) => {
    const { meshCodes } = query;
    const isFullFetch = query.since === undefined;
    const notices: PublishedNotice[] = [];
    let { since } = query;
    while (selectIsDeliveryEnabled(getState())) {
      const page = await content.fetchNoticePage({ since, meshCodes });
      notices.push(...page.notices);
      since = page.cursor;
      if (!page.hasMore) {
        const position = { cursor: page.cursor, meshCodes };
        await dispatch(receiveNotices(notices, { position, isFullFetch }));
        return notices;
      }
    }
    throw new Error('notice fetch stopped: delivery is disabled');
  };
}

/**
 * The notices that only a full fetch can account for: those whose row was lost and, once per launch,
 * orders older than 90 days. After months without contact the server may no longer send the lift of
 * such an order, but a full fetch includes the order itself only if it is still active.
 */
function selectUnverifiedIds(state: RootState, nowMs: number): string[] {
  const hasFetched = state.notices.fetchResult === 'succeeded';
  const oldOrders = hasFetched
    ? []
    : selectActiveNotices(state, nowMs).filter((notice) => isPastRetention(notice, nowMs));
  return [...selectLostNoticeIds(state), ...oldOrders.map(({ id }) => id)];
}

function fetchMissingNotices(): AppThunk {
  return async (dispatch, getState) => {
    // This runs even when a full fetch follows, since that would not notify for a missed lift.
    const { feedPosition } = getState().notices;
    if (feedPosition !== null) {
      const query = createCatchUpQuery(feedPosition, selectMeshSet(getState(), Date.now()));
      await dispatch(fetchAllPages(query));
    }

    const state = getState();
    const meshCodes = selectMeshSet(state, Date.now());
    const unverifiedIds = selectUnverifiedIds(state, Date.now());
    if (unverifiedIds.length > 0 || !isCursorValid(state.notices.feedPosition, meshCodes)) {
      const notices = await dispatch(fetchAllPages({ meshCodes }));
      const fetchedIds = new Set(notices.map(({ id }) => id));
      await dispatch(deleteNotices(unverifiedIds.filter((id) => !fetchedIds.has(id))));
    }
  };
}

/** Resolves to whether a fetch that started after this call was completed. Never rejects. */
export function fetchNotices(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { noticeSync }) =>
    noticeSync.fetchQueue.runTask(async () => {
      await dispatch(loadStoredNotices());
      const isCompleted = await dispatch(fetchMissingNotices()).then(
        () => true,
        () => false,
      );
      if (!selectIsDeliveryEnabled(getState())) return false;
      dispatch(setFetchResult(isCompleted ? 'succeeded' : 'failed'));
      if (isCompleted) dispatch(recordServerContact(Date.now()));
      return isCompleted;
    });
}
