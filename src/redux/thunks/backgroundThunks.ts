import type { PositionFix } from '@/types/device';

import { selectIsDeliveryEnabled, selectIsInSync } from '../selectors/deliverySelectors';
import { selectIsWatchingInBackground } from '../selectors/watchAreaSelectors';
import { setPositionFix } from '../slices/locationSlice';
import { updateCurrentArea } from '../slices/watchAreasSlice';
import type { AppThunk } from '../store';
import { loadInstalledPack } from './dataPackThunks';
import { refreshDeviceState } from './deviceThunks';
import { fetchNotices } from './noticeFeedThunks';
import { startLiveDelivery } from './noticeSyncThunks';
import { syncSubscriptions } from './subscriptionThunks';

/** The OS can start a task in a new process, with nothing loaded and no component mounted. */
function runBackgroundTask(task: AppThunk): AppThunk {
  return async (dispatch, getState, { getPersistence }) => {
    await getPersistence().waitForRehydration();
    // The OS reuses the process, so one failed read would otherwise disable every later task.
    await getPersistence().retryFailedSlices();
    if (!selectIsDeliveryEnabled(getState())) return;
    await Promise.all([dispatch(refreshDeviceState()), dispatch(loadInstalledPack())]);
    await dispatch(task);
    await getPersistence().flushWrites();
  };
}

/** Awaits every request, because Android stops their timeouts and retries when the task ends. */
function syncWithServer(): AppThunk {
  return async (dispatch, _getState, { push }) => {
    await Promise.all([
      dispatch(syncSubscriptions()),
      dispatch(fetchNotices()),
      push.retryPendingUnsubscribes(),
    ]);
  };
}

export function runBackgroundRefresh(): AppThunk {
  return runBackgroundTask(async (dispatch, getState) => {
    // Without location updates the process is suspended after the task, so a stream would be wasted.
    if (selectIsWatchingInBackground(getState())) dispatch(startLiveDelivery());
    await dispatch(syncWithServer());
  });
}

export function handleBackgroundFix(fix: PositionFix): AppThunk {
  return runBackgroundTask(async (dispatch, getState) => {
    const state = getState();
    // The task also runs in the foreground, where its low-power fix must not replace a precise one.
    if (state.device.isForeground) return;
    if (!selectIsWatchingInBackground(state) || !selectIsDeliveryEnabled(state)) return;

    dispatch(setPositionFix(fix));
    dispatch(updateCurrentArea({ position: fix, isForeground: false }));
    dispatch(startLiveDelivery());
    if (!selectIsInSync(getState(), Date.now())) await dispatch(syncWithServer());
  });
}
