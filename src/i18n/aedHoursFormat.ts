import type { Language } from '@/types/device';

import { translateAedHoursText } from './englishAedHours';
import { getTranslator } from './index';

/** The pack builder appends the city's remark, in parentheses, to the days and times. */
const SCHEDULE_WITH_REMARK_PATTERN = /^([^（]+)（(.+)）$/;

interface AedHoursParts {
  /** The days and times, or the whole text if no remark can be separated from them. */
  schedule: string;
  remark: string | null;
}

function splitAedHours(aedHours: string): AedHoursParts {
  const [, schedule, remark] = SCHEDULE_WITH_REMARK_PATTERN.exec(aedHours) ?? [];
  // In a remark without a schedule, such as `休館日（火曜日）`, the parentheses are part of the text.
  return schedule && remark && translateAedHoursText(schedule) !== null
    ? { schedule, remark }
    : { schedule: aedHours, remark: null };
}

/** Short enough for a list row: a footnote mark replaces the remark. */
export function formatAedHoursSummary(aedHours: string, language: Language): string {
  const t = getTranslator(language);
  const { schedule, remark } = splitAedHours(aedHours);
  const hours = language === 'ja' ? schedule : translateAedHoursText(schedule);
  if (hours === null) return t('facility.aedHours.untranslated');
  return remark === null ? hours : t('facility.aedHours.withRemark', { hours });
}

interface AedHoursDetail {
  /** The schedule and the remark in the app's language, as far as they can be translated. */
  translatedSchedule: string | null;
  translatedRemark: string | null;
  /** What remains in the city's Japanese; in Japanese, the whole text. */
  publishedText: string | null;
}

export function formatAedHoursDetail(aedHours: string, language: Language): AedHoursDetail {
  const { schedule, remark } = splitAedHours(aedHours);
  const translatedSchedule = language === 'ja' ? null : translateAedHoursText(schedule);
  if (translatedSchedule === null) {
    return { translatedSchedule, translatedRemark: null, publishedText: aedHours };
  }
  const translatedRemark = remark && translateAedHoursText(remark);
  return { translatedSchedule, translatedRemark, publishedText: translatedRemark ? null : remark };
}

/** A screen reader gets the remark itself, since it would not announce the footnote mark. */
export function formatSpokenAedHours(aedHours: string, language: Language): string {
  const detail = formatAedHoursDetail(aedHours, language);
  return [detail.translatedSchedule, detail.translatedRemark, detail.publishedText]
    .filter(Boolean)
    .join(', ');
}
