import { format } from 'date-fns/format';

import type { Language } from '@/types/device';

/** An ISO 8601 string or epoch milliseconds. */
type Timestamp = string | number;

const TIME_PATTERN = 'H:mm';

const DATE_PATTERNS: Record<Language, { short: string; full: string }> = {
  ja: { short: 'M月d日', full: 'yyyy年M月d日' },
  en: { short: 'd MMM', full: 'd MMM yyyy' },
};

export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, TIME_PATTERN);
}

export function formatShortDate(timestamp: Timestamp, language: Language): string {
  return format(timestamp, DATE_PATTERNS[language].short);
}

export function formatFullDate(timestamp: Timestamp, language: Language): string {
  return format(timestamp, DATE_PATTERNS[language].full);
}

export function formatDateTime(timestamp: Timestamp, language: Language): string {
  return `${formatFullDate(timestamp, language)} ${formatTime(timestamp)}`;
}

/** The time alone on the day of `nowMs`; on other days with its date, so it is not read as today. */
export function formatRecentTime(timestamp: Timestamp, language: Language, nowMs: number): string {
  const isToday = formatFullDate(timestamp, language) === formatFullDate(nowMs, language);
  const time = formatTime(timestamp);
  return isToday ? time : `${formatShortDate(timestamp, language)} ${time}`;
}
