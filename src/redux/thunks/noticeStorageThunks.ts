import { findLiftedIds, omitReactivatedNotices } from '@/domain/notices/noticeState';
import { findPrunableIds } from '@/domain/notices/retention';

import { selectIsDeliveryEnabled } from '../selectors/deliverySelectors';
import { selectNotices } from '../selectors/noticeSelectors';
import {
  markNoticesLifted,
  markNoticesReceived,
  removeNotices,
  setLoadedNotices,
} from '../slices/noticesSlice';
import type { AppThunk } from '../store';

export function deleteNotices(noticeIds: string[]): AppThunk {
  return async (dispatch, _getState, { noticeStorage }) => {
    if (noticeIds.length === 0) return;
    dispatch(removeNotices(noticeIds));
    // A row that cannot be removed now is loaded and pruned again at the next launch.
    await noticeStorage.removeNotices(noticeIds).catch(() => undefined);
  };
}

export function pruneNotices(): AppThunk {
  return (dispatch, getState) => {
    // Oldest first, so that an interrupted removal cannot leave an order without its lift.
    const noticeIds = findPrunableIds(selectNotices(getState()), Date.now()).reverse();
    return dispatch(deleteNotices(noticeIds));
  };
}

/** Reads the stored notices, unless they have been read already. */
export function loadStoredNotices(): AppThunk {
  return async (dispatch, getState, { getPersistence, noticeStorage, noticeSync }) => {
    await getPersistence().waitForRehydration();
    await noticeSync.deliveryMutex.runExclusive(async () => {
      if (getState().notices.isLoaded || !selectIsDeliveryEnabled(getState())) return;
      const notices = await noticeStorage.readNotices();
      // An omitted notice counts as lost, so the next fetch brings it back with its lift.
      dispatch(setLoadedNotices(omitReactivatedNotices(notices, getState().notices.liftedIds)));
      dispatch(markNoticesLifted(findLiftedIds(notices)));
      dispatch(markNoticesReceived(notices.map(({ id }) => id)));
      await dispatch(pruneNotices());
    });
  };
}
