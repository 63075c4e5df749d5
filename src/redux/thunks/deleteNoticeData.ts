import type { AppThunk } from '../store';
import { stopLiveDelivery } from './noticeSyncThunks';

/**
 * The notice and push part of Delete all data. The caller sets `device.isDeletingData` before it and
 * deletes the slices after it. It succeeds offline. If a step fails, it runs the others and rejects.
 */
export function deleteNoticeData(): AppThunk {
  return async (dispatch, _getState, services) => {
    const { api, background, noticeStorage, noticeSync, notifications, push } = services;
    dispatch(stopLiveDelivery());
    api.abortAllRequests();
    await Promise.all([
      noticeSync.fetchQueue.waitUntilIdle(),
      noticeSync.subscriptionQueue.waitUntilIdle(),
      noticeSync.deliveryMutex.waitForUnlock(),
    ]);

    const steps = [
      background.stopLocationUpdates(),
      background.stopPeriodicRefresh(),
      notifications.dismissAllNotifications(),
      // On a full disk, removing the rows makes room for the old token.
      noticeStorage.removeAllNotices().finally(() => push.unsubscribeAll()),
    ];
    await Promise.allSettled(steps);
    await Promise.all(steps);
  };
}
