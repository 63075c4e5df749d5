import type { PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

/** Maps the id of each superseded notice to the notice that superseded it. */
export type SuccessorIndex = ReadonlyMap<string, PublishedNotice>;

export function createSuccessorIndex(notices: PublishedNotice[]): SuccessorIndex {
  const successors = new Map<string, PublishedNotice>();
  for (const notice of notices) {
    if (notice.supersededNoticeId !== null) successors.set(notice.supersededNoticeId, notice);
  }
  return successors;
}

/** The state is derived, never stored, so the order in which notices arrived cannot affect it. */
export function getNoticeState(
  notice: PublishedNotice,
  successors: SuccessorIndex,
  nowMs: number,
): NoticeState {
  const successor = successors.get(notice.id);
  if (successor) return successor.isCancellation ? 'lifted' : 'superseded';
  if (notice.expiresAt !== null && Date.parse(notice.expiresAt) <= nowMs) return 'expired';
  return notice.isCancellation ? 'cancellation' : 'active';
}

export function findActiveNotices(notices: PublishedNotice[], nowMs: number): PublishedNotice[] {
  const successors = createSuccessorIndex(notices);
  return notices.filter((notice) => getNoticeState(notice, successors, nowMs) === 'active');
}
