import type { Language } from '@/types/device';

import { getTranslator } from './index';

/** The form that the pack builder composes: days, one time range and an optional remark. */
const HOURS_PATTERN = /^(毎日|平日) (\d+:\d+)～(\d+:\d+)(（.+）)?$/;

/** Short enough for a list row: a footnote mark replaces the remark. Other forms stay as published. */
export function formatAedHoursSummary(aedHours: string, language: Language): string {
  const match = HOURS_PATTERN.exec(aedHours);
  if (match === null) return aedHours;

  const t = getTranslator(language);
  const [, days, start = '', end = '', remark] = match;
  const hours = t(`map.aedHours.${days === '毎日' ? 'daily' : 'weekdays'}`, { start, end });
  return remark ? t('map.aedHours.withRemark', { hours }) : hours;
}
