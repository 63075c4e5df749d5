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

/** The ids of the `notices` whose supersession chain leads to a cancellation among them. */
export function findLiftedIds(notices: PublishedNotice[]): string[] {
  const noticesById = new Map(notices.map((notice) => [notice.id, notice]));
  const liftedIds = new Set<string>();
  // The loop visits added notices too, so it walks each chain back to its start.
  const chainNotices = new Set(notices.filter(({ isCancellation }) => isCancellation));
  for (const { supersededNoticeId } of chainNotices) {
    const predecessor = noticesById.get(supersededNoticeId ?? '');
    if (predecessor === undefined) continue;
    liftedIds.add(predecessor.id);
    chainNotices.add(predecessor);
  }
  return [...liftedIds];
}

/** Omits each notice in `liftedIds` that a missing successor would make active again. */
export function omitReactivatedNotices(
  notices: PublishedNotice[],
  liftedIds: string[],
): PublishedNotice[] {
  const reactivatedIds = new Set(liftedIds);
  findLiftedIds(notices).forEach((id) => reactivatedIds.delete(id));
  return notices.filter(({ id }) => !reactivatedIds.has(id));
}
