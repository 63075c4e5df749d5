import { selectIsDeliveryEnabled, selectSubscriptionChanges } from '../selectors/deliverySelectors';
import { acknowledgeTopic, clearTopics, markTopicPending, removeTopic } from '../slices/pushSlice';
import { updateSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { fetchNotices } from './noticeFeedThunks';
import { loadStoredNotices } from './noticeStorageThunks';

function subscribeToTopic(topic: string): AppThunk {
  return async (dispatch, _getState, { push }) => {
    dispatch(markTopicPending(topic));
    await push.subscribe(topic);
    dispatch(acknowledgeTopic(topic));
    // A notice published between the previous fetch and the acknowledgement was not pushed.
    await dispatch(fetchNotices());
  };
}

function unsubscribeFromTopic(topic: string): AppThunk {
  return async (dispatch, _getState, { push }) => {
    dispatch(markTopicPending(topic));
    await push.unsubscribe(topic);
    dispatch(removeTopic(topic));
  };
}

/** Sends the queued subscription changes. Those that fail stay queued. Never rejects. */
export function syncSubscriptions(): AppThunk {
  return (dispatch, getState, { noticeSync, push }) =>
    noticeSync.subscriptionQueue.runTask(async () => {
      await dispatch(loadStoredNotices());
      if (!selectIsDeliveryEnabled(getState())) return;
      const pushToken = await push.getToken().catch(() => null);
      if (pushToken === null || !selectIsDeliveryEnabled(getState())) return;

      if (pushToken !== getState().settings.pushToken) {
        dispatch(clearTopics());
        dispatch(updateSettings({ pushToken }));
      }
      const changes = selectSubscriptionChanges(getState(), Date.now());
      await Promise.allSettled([
        ...changes.topicsToSubscribe.map((topic) => dispatch(subscribeToTopic(topic))),
        ...changes.topicsToUnsubscribe.map((topic) => dispatch(unsubscribeFromTopic(topic))),
      ]);
    });
}
