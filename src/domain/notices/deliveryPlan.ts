import type { PublishedNotice } from '@/types/api';

import { createSuccessorIndex, getNoticeState } from './noticeState';
import { compareMostUrgentFirst, isWarningOrAbove } from './urgency';

interface DeliveryInput {
  incomingNotices: PublishedNotice[];
  storedNotices: PublishedNotice[];
  /** Can name notices that are not stored because their row was lost. */
  receivedIds: string[];
  /** True for a fetch without `since`, which returns history as well as news. */
  isFullFetch: boolean;
  nowMs: number;
}

export interface DeliveryPlan {
  noticesToAdd: PublishedNotice[];
  /** At most one per supersession chain, the most urgent first. */
  noticesToNotify: PublishedNotice[];
  idsToMarkRead: string[];
  /** Notices whose notification is now out of date. */
  idsToDismiss: string[];
}

type NoticeMap = ReadonlyMap<string, PublishedNotice>;

function indexById(notices: PublishedNotice[]): NoticeMap {
  return new Map(notices.map((notice) => [notice.id, notice]));
}

/**
 * Whether `newNotices` link `cancellation` to a notice that the device already had. The new link can
 * be in the middle of the chain: a pushed cancellation can overtake the fetch of a missed correction.
 */
function endsKnownNotice(
  cancellation: PublishedNotice,
  newNotices: NoticeMap,
  knownIds: ReadonlySet<string>,
): boolean {
  // The loop visits added ids too, so it walks back through the chain's new notices.
  const chainIds = new Set([cancellation.id, cancellation.supersededNoticeId ?? cancellation.id]);
  for (const id of chainIds) {
    const predecessorId = newNotices.get(id)?.supersededNoticeId;
    if (!predecessorId) continue;
    if (knownIds.has(predecessorId)) return true;
    chainIds.add(predecessorId);
  }
  return false;
}

/** Decides what one push, or all pages of one fetch, changes on the device. */
export function planDelivery(input: DeliveryInput): DeliveryPlan {
  const { incomingNotices, storedNotices, receivedIds, isFullFetch, nowMs } = input;
  const storedIds = new Set(storedNotices.map(({ id }) => id));
  const knownIds = new Set([...storedIds, ...receivedIds]);
  const noticesToAdd = [...indexById(incomingNotices).values()].filter(
    ({ id }) => !storedIds.has(id),
  );
  const newNotices = noticesToAdd.filter(({ id }) => !knownIds.has(id));
  const newNoticesById = indexById(newNotices);
  const allNotices = [...storedNotices, ...noticesToAdd];
  const successors = createSuccessorIndex(allNotices);

  function shouldNotify(notice: PublishedNotice): boolean {
    switch (getNoticeState(notice, successors, nowMs)) {
      case 'active':
        return newNoticesById.has(notice.id) && (!isFullFetch || isWarningOrAbove(notice));
      case 'cancellation':
        return !isFullFetch && endsKnownNotice(notice, newNoticesById, knownIds);
      default:
        return false;
    }
  }

  return {
    noticesToAdd,
    noticesToNotify: allNotices.filter(shouldNotify).sort(compareMostUrgentFirst),
    idsToMarkRead: newNotices
      .filter((notice) => isFullFetch && getNoticeState(notice, successors, nowMs) !== 'active')
      .map(({ id }) => id),
    idsToDismiss: newNotices
      .flatMap(({ supersededNoticeId }) => supersededNoticeId ?? [])
      .filter((id) => knownIds.has(id)),
  };
}
