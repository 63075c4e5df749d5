import { planDelivery } from '@/domain/notices/deliveryPlan';
import { findLiftedIds } from '@/domain/notices/noticeState';
import type { PublishedNotice } from '@/types/api';
import type { FeedPosition } from '@/types/notices';

import { selectIsDeliveryEnabled } from '../selectors/deliverySelectors';
import { selectNotices } from '../selectors/noticeSelectors';
import {
  addNotices,
  markNoticesLifted,
  markNoticesRead,
  markNoticesReceived,
  setFeedPosition,
} from '../slices/noticesSlice';
import type { AppThunk } from '../store';
import { loadStoredNotices, pruneNotices } from './noticeStorageThunks';
import { showNoticeNotification } from './notificationThunks';

interface CompletedFetch {
  position: FeedPosition;
  /** True when the first request had no `since`. */
  isFullFetch: boolean;
}

function deliverNotices(incomingNotices: PublishedNotice[], isFullFetch: boolean): AppThunk {
  return async (dispatch, getState, { notifications }) => {
    if (!selectIsDeliveryEnabled(getState())) return;
    const { items: storedNotices, receivedIds } = getState().notices;
    const nowMs = Date.now();
    const plan = planDelivery({ incomingNotices, storedNotices, receivedIds, isFullFetch, nowMs });
    if (plan.noticesToAdd.length === 0) return;

    dispatch(markNoticesRead(plan.idsToMarkRead));
    dispatch(addNotices(plan.noticesToAdd));
    dispatch(markNoticesLifted(findLiftedIds(getState().notices.items)));
    // The list fills even if the OS refuses a notification.
    await Promise.allSettled([
      ...plan.idsToDismiss.map((noticeId) => notifications.dismissNotification(noticeId)),
      ...plan.noticesToNotify.map((notice) => dispatch(showNoticeNotification(notice))),
    ]);
    dispatch(markNoticesReceived(plan.noticesToAdd.map(({ id }) => id)));
  };
}

/** Also retries the rows of earlier batches, and advances to `position` only if none is missing. */
function saveNotices(position: FeedPosition | undefined): AppThunk {
  return async (dispatch, getState, { getPersistence, noticeStorage }) => {
    await dispatch(pruneNotices());
    if (!selectIsDeliveryEnabled(getState())) return;
    // Newest first, so that an interrupted write cannot leave an order without its lift.
    const areAllWritten = await noticeStorage.writeMissingNotices(selectNotices(getState()));
    if (!selectIsDeliveryEnabled(getState())) return;
    if (position && areAllWritten) dispatch(setFeedPosition(position));
    // In the background, Android stops the timer that would write the slice.
    await getPersistence().flushWrites();
  };
}

/**
 * The one entry for notices from push, refresh and background tasks. It notifies before it writes:
 * a full or slow disk then delays no alert, and a crash in between repeats one instead of losing it.
 */
export function receiveNotices(
  notices: PublishedNotice[],
  completedFetch?: CompletedFetch,
): AppThunk {
  return async (dispatch, _getState, { noticeSync }) => {
    await dispatch(loadStoredNotices());
    await noticeSync.deliveryMutex.runExclusive(() =>
      dispatch(deliverNotices(notices, completedFetch?.isFullFetch ?? false)),
    );
    await dispatch(saveNotices(completedFetch?.position));
  };
}
