import { computeMeshSet, getMeshTopic } from '@/domain/notices/meshSet';

import type { RootState } from '../rootReducer';
import type { PushConnectionState } from '../slices/pushSlice';
import { selectActiveNotices } from './noticeSelectors';
import { selectWatchedMeshCodes } from './watchAreaSelectors';

interface SubscriptionChanges {
  topicsToSubscribe: string[];
  topicsToUnsubscribe: string[];
}

/** False from the start of Delete all data until onboarding has been completed again. */
export function selectIsDeliveryEnabled({ device, settings }: RootState): boolean {
  return settings.hasCompletedOnboarding && !device.isDeletingData;
}

export function selectMeshSet(state: RootState, nowMs: number): string[] {
  return computeMeshSet({
    watchedMeshCodes: selectWatchedMeshCodes(state),
    activeNotices: selectActiveNotices(state, nowMs),
    previousMeshCodes: state.notices.feedPosition?.meshCodes ?? [],
  });
}

/** The subscription queue. It is derived, so a failed request stays in it until one succeeds. */
export function selectSubscriptionChanges(state: RootState, nowMs: number): SubscriptionChanges {
  const { topics, acknowledgedTopics } = state.push;
  const requiredTopics = selectMeshSet(state, nowMs).map(getMeshTopic);
  return {
    topicsToSubscribe: requiredTopics.filter((topic) => !acknowledgedTopics.includes(topic)),
    topicsToUnsubscribe: topics.filter((topic) => !requiredTopics.includes(topic)),
  };
}

/** True when the stream is open, the latest fetch succeeded and no subscription is queued. */
export function selectIsInSync(state: RootState, nowMs: number): boolean {
  const { topicsToSubscribe, topicsToUnsubscribe } = selectSubscriptionChanges(state, nowMs);
  return (
    state.push.connectionState === 'connected' &&
    state.notices.fetchResult === 'succeeded' &&
    topicsToSubscribe.length + topicsToUnsubscribe.length === 0
  );
}

/** For display. An open stream counts as `connecting` until every watched mesh is subscribed. */
export function selectPushStatus(state: RootState): PushConnectionState {
  const { connectionState, acknowledgedTopics } = state.push;
  const isSubscribed = selectWatchedMeshCodes(state).every((meshCode) =>
    acknowledgedTopics.includes(getMeshTopic(meshCode)),
  );
  return connectionState === 'connected' && !isSubscribed ? 'connecting' : connectionState;
}
