import { millisecondsInDay } from 'date-fns/constants';

import type { PublishedNotice } from '@/types/api';

import { createSuccessorIndex, getNoticeState } from './noticeState';

const RETENTION_MS = 90 * millisecondsInDay;

export function isPastRetention(notice: PublishedNotice, nowMs: number): boolean {
  return nowMs - Date.parse(notice.issuedAt) > RETENTION_MS;
}

/** The ids of the notices older than 90 days, except for active evacuation notices. */
export function findPrunableIds(notices: PublishedNotice[], nowMs: number): string[] {
  const successors = createSuccessorIndex(notices);
  const isRetained = (notice: PublishedNotice): boolean =>
    !isPastRetention(notice, nowMs) ||
    (notice.category === 'evacuation' && getNoticeState(notice, successors, nowMs) === 'active');

  const retainedIds = new Set(notices.filter(isRetained).map(({ id }) => id));
  // Without its successor, a retained notice would be active again. The loop visits added ids too.
  for (const id of retainedIds) {
    const successor = successors.get(id);
    if (successor) retainedIds.add(successor.id);
  }
  return notices.map(({ id }) => id).filter((id) => !retainedIds.has(id));
}
