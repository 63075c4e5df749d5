import type { NoticeCategory, NoticeLevel } from '@/types/api';

/** In display order. */
export const NOTICE_CATEGORIES = [
  'evacuation',
  'weather',
  'sediment_alert',
  'general',
] as const satisfies NoticeCategory[];

/** From least to most urgent. */
export const NOTICE_LEVELS = [
  'info',
  'advisory',
  'warning',
  'emergency',
] as const satisfies NoticeLevel[];

export const ALERT_LEVELS = [1, 2, 3, 4, 5] as const;
