import type { Language } from '@/types/device';

import { translateAedHoursText } from './englishAedHours';
import { getTranslator } from './index';

/** The pack builder appends the city's remark, in parentheses, to the days and times. */
const SCHEDULE_WITH_REMARK_PATTERN = /^([^（]+)（((?:[^（）]|（[^（）]*）)+)）$/;
/** Days alone can be the closed days, as in `月曜日（休館日）`. */
const OPEN_SCHEDULE_PATTERN = /[:：]|時間|毎日|平日/;
/** Days or times without a verb can be closed ones, as in `8:30～17:15（12:00～13:00）`. */
const BARE_REMARK_PATTERN = /^[\d０-９:：～〜~、・毎週平月火水木金土日曜]+$/;
/** A list of nouns (no hiragana but `の` and `び`) that are excepted: `第３水曜を除く`. */
const EXCEPTION_REMARK_PATTERN = /^(?:[^。ぁ-ん]|[のび])+を除く。?$/;
const CLOSED_DAYS_REMARK_PATTERN = /^休[館園場]日（[^（）]*(?:曜|祝|年末)[^（）]*）$/;
/** `月～金、祝日を除く` starts with the open days, so it is more than an exception. */
const LEADING_OPEN_DAYS_PATTERN = /^(?:毎日|平日|[月火水木金土日]曜?日?[～〜~])/;
const MAX_SUMMARY_LENGTH = 30;

interface AedHoursParts {
  /** The days and times, or the whole text if no remark can be separated from them. */
  schedule: string;
  remark: string | null;
}

/** An allowlist, because free text such as `故障中` or `昼休み` can negate the schedule. */
function isQualifyingRemark(remark: string): boolean {
  if (remark.includes('不可') || BARE_REMARK_PATTERN.test(remark)) return false;
  return (
    translateAedHoursText(remark) !== null ||
    CLOSED_DAYS_REMARK_PATTERN.test(remark) ||
    (EXCEPTION_REMARK_PATTERN.test(remark) && !LEADING_OPEN_DAYS_PATTERN.test(remark))
  );
}

/** Separates the remark only if the schedule is still true without it. */
function splitAedHours(aedHours: string): AedHoursParts {
  const [, schedule = '', remark = ''] = SCHEDULE_WITH_REMARK_PATTERN.exec(aedHours) ?? [];
  const isSeparable =
    OPEN_SCHEDULE_PATTERN.test(schedule) &&
    translateAedHoursText(schedule) !== null &&
    isQualifyingRemark(remark);
  return isSeparable ? { schedule, remark } : { schedule: aedHours, remark: null };
}

/** Short enough for a list row: a footnote mark replaces the remark. */
export function formatAedHoursSummary(aedHours: string, language: Language): string {
  const t = getTranslator(language);
  const { schedule, remark } = splitAedHours(aedHours);
  const japaneseHours = schedule.length > MAX_SUMMARY_LENGTH ? null : schedule;
  const hours = language === 'ja' ? japaneseHours : translateAedHoursText(schedule);
  if (hours === null) return t('facility.aedHours.seeDetails');
  return remark === null ? hours : t('facility.aedHours.withRemark', { hours });
}

/** Null in Japanese, and where the schedule cannot be translated. */
export function translateAedHours(aedHours: string, language: Language): AedHoursParts | null {
  const { schedule, remark } = splitAedHours(aedHours);
  const translatedSchedule = language === 'ja' ? null : translateAedHoursText(schedule);
  if (translatedSchedule === null) return null;
  const fallbackRemark = getTranslator(language)('facility.aedHours.untranslatedRemark');
  return {
    schedule: translatedSchedule,
    remark: remark && (translateAedHoursText(remark) ?? fallbackRemark),
  };
}

/** A screen reader gets the remark itself, since it would not announce the footnote mark. */
export function formatSpokenAedHours(aedHours: string, language: Language): string {
  const translation = translateAedHours(aedHours, language);
  if (translation === null) return aedHours;
  return [translation.schedule, translation.remark].filter(Boolean).join(', ');
}
