import type { PushStreamEvent } from '@/services/push.service';

import { selectIsDeliveryEnabled, selectIsInSync } from '../selectors/deliverySelectors';
import { recordServerContact, setConnectionState } from '../slices/pushSlice';
import type { AppThunk } from '../store';
import { fetchNotices } from './noticeFeedThunks';
import { receiveNotices } from './receiveNotices';
import { syncSubscriptions } from './subscriptionThunks';

/**
 * Fetches new notices and retries queued subscriptions. Resolves to whether the fetch was completed,
 * without waiting for a slow push service. Never rejects.
 */
export function refreshNotices(): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    void dispatch(syncSubscriptions());
    return dispatch(fetchNotices());
  };
}

function handleStreamEvent(event: PushStreamEvent, previousEvent: PushStreamEvent): AppThunk<void> {
  return (dispatch, getState, { push, system }) => {
    switch (event) {
      case 'connecting':
        dispatch(setConnectionState('connecting'));
        break;
      case 'ready':
        dispatch(setConnectionState('connected'));
        void dispatch(refreshNotices());
        break;
      case 'heartbeat':
        // Heartbeats drive the retries because, unlike timers, they continue in Android's background.
        if (selectIsInSync(getState(), Date.now())) dispatch(recordServerContact(Date.now()));
        else void dispatch(refreshNotices());
        break;
      case 'closed':
        dispatch(setConnectionState('disconnected'));
        // A network that blocks WebSockets is polled instead, once per failed attempt.
        if (previousEvent === 'connecting') void dispatch(fetchNotices());
        // The reconnect timer can stall in the background, so a stable stream is reopened at once.
        if (previousEvent === 'heartbeat' && !system.isForeground()) push.openStream();
        break;
    }
  };
}

function addDeliveryListeners(): AppThunk<void> {
  return (dispatch, _getState, { network, noticeSync, push, system }) => {
    let latestEvent: PushStreamEvent = 'closed';

    function resumeDelivery(): void {
      dispatch(startLiveDelivery());
      void dispatch(refreshNotices());
    }

    noticeSync.listenerSubscriptions.push(
      push.onMessage((notice) => void dispatch(receiveNotices([notice]))),
      push.onStreamEvent((event) => {
        const previousEvent = latestEvent;
        latestEvent = event;
        dispatch(handleStreamEvent(event, previousEvent));
      }),
      network.watchConnectionType((connectionType) => {
        if (connectionType === 'none') return;
        // A socket on the previous network can stay open without delivering anything.
        push.closeStream();
        resumeDelivery();
      }),
      system.watchForeground((isForeground) => {
        if (isForeground) resumeDelivery();
      }),
    );
  };
}

/** Opens the stream unless it is alive, and keeps it open. It needs no mounted component. */
export function startLiveDelivery(): AppThunk<void> {
  return (dispatch, getState, { noticeSync, push }) => {
    if (!selectIsDeliveryEnabled(getState())) return;
    if (noticeSync.listenerSubscriptions.length === 0) dispatch(addDeliveryListeners());
    push.openStream();
  };
}

export function stopLiveDelivery(): AppThunk<void> {
  return (dispatch, _getState, { noticeSync, push }) => {
    noticeSync.listenerSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    push.closeStream();
    dispatch(setConnectionState('disconnected'));
  };
}
