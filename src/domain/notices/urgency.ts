import { NOTICE_LEVELS } from '@/constants/notices';
import type { PublishedNotice } from '@/types/api';

const MIN_ORDER_ALERT_LEVEL = 3;

export function isWarningOrAbove({ level }: PublishedNotice): boolean {
  return level === 'warning' || level === 'emergency';
}

/** Only a city issues evacuation orders, and only at alert levels 3 to 5. */
export function isEvacuationOrder({ category, alertLevel }: PublishedNotice): boolean {
  return category === 'evacuation' && alertLevel !== null && alertLevel >= MIN_ORDER_ALERT_LEVEL;
}

export function compareNewestFirst(first: PublishedNotice, second: PublishedNotice): number {
  return Date.parse(second.issuedAt) - Date.parse(first.issuedAt);
}

/** Real notices before drills, then by level, with a city order before information of its level. */
export function compareMostUrgentFirst(first: PublishedNotice, second: PublishedNotice): number {
  return (
    Number(first.isDrill) - Number(second.isDrill) ||
    NOTICE_LEVELS.indexOf(second.level) - NOTICE_LEVELS.indexOf(first.level) ||
    (second.alertLevel ?? 0) - (first.alertLevel ?? 0) ||
    Number(isEvacuationOrder(second)) - Number(isEvacuationOrder(first)) ||
    compareNewestFirst(first, second)
  );
}
