import type { Language } from '@/types/device';

import {
  isClosedDaysRemark,
  translateAedHoursRemark,
  translateAedHoursText,
} from './englishAedHours';
import { getTranslator } from './index';

/** The pack builder appends the city's remark, in parentheses, to the days and times. */
const SCHEDULE_WITH_REMARK_PATTERN = /^([^（]+)（((?:[^（）]|（[^（）]*）)+)）$/;
/** Days alone can be the closed days, as in `月曜日（休館日）`. */
const OPEN_SCHEDULE_PATTERN = /[:：]|時間|毎日|平日/;
/** Applies to the published Japanese in both languages. */
const MAX_SUMMARY_LENGTH = 30;

interface AedHoursParts {
  schedule: string;
  englishSchedule: string;
  remark: string;
}

/** Null unless `aedHours` is a recognised schedule of open days or times, followed by a remark. */
function splitAedHours(aedHours: string): AedHoursParts | null {
  const [, schedule = '', remark = ''] = SCHEDULE_WITH_REMARK_PATTERN.exec(aedHours) ?? [];
  const englishSchedule = OPEN_SCHEDULE_PATTERN.test(schedule) && translateAedHoursText(schedule);
  return englishSchedule ? { schedule, englishSchedule, remark } : null;
}

/** `fallbackRemark` replaces only closed days: other untranslated text can negate the schedule. */
function translateToEnglish(aedHours: string, fallbackRemark?: string): string | null {
  const parts = splitAedHours(aedHours);
  if (parts === null) return translateAedHoursText(aedHours);
  const remark =
    translateAedHoursRemark(parts.remark) ??
    (isClosedDaysRemark(parts.remark) ? (fallbackRemark ?? parts.remark) : null);
  return remark && `${parts.englishSchedule} (${remark})`;
}

/** Short enough for a list row. A footnote mark replaces a list of closed days, and nothing else. */
export function formatAedHoursSummary(aedHours: string, language: Language): string {
  const t = getTranslator(language);
  const parts = splitAedHours(aedHours);
  const hasFootnote = parts !== null && isClosedDaysRemark(parts.remark);
  const publishedText = hasFootnote ? parts.schedule : aedHours;
  const hours = language === 'ja' ? publishedText : translateToEnglish(publishedText);
  if (hours === null || publishedText.length > MAX_SUMMARY_LENGTH) {
    return t('facility.aedHours.seeDetails');
  }
  return hasFootnote ? t('facility.aedHours.withRemark', { hours }) : hours;
}

/** For display beside the published text. Null in Japanese, and where there is no translation. */
export function translateAedHours(aedHours: string, language: Language): string | null {
  if (language === 'ja') return null;
  const t = getTranslator(language);
  return translateToEnglish(aedHours, t('facility.aedHours.untranslatedRemark'));
}

/** A screen reader gets the remark itself, since it would not announce the footnote mark. */
export function formatSpokenAedHours(aedHours: string, language: Language): string {
  return language === 'ja' ? aedHours : (translateToEnglish(aedHours) ?? aedHours);
}
