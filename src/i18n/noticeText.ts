import { ALERT_LEVELS } from '@/constants/notices';
import { isEvacuationOrder } from '@/domain/notices/urgency';
import type { LocalNotification } from '@/services/notification.service';
import type { PublishedNotice } from '@/types/api';
import type { Language } from '@/types/device';
import type { UserPlace } from '@/types/notices';

import { composeEnglishHeadline } from './englishHeadline';
import { getTranslator } from './index';

const WHOLE_CITY_AREA_NAMES = ['市内全域', '市全域'];

export interface PublishedText {
  title: string;
  body: string;
  areaName: string;
  /** Japanese when the notice has no text in the requested language. */
  language: Language;
  /** Differs from `language` where the app translates the area name itself. */
  areaNameLanguage: Language;
}

export function getPublishedText(notice: PublishedNotice, language: Language): PublishedText {
  const { title, body, areaName, translations } = notice;
  if (language === 'en' && translations.en) {
    return { ...translations.en, language, areaNameLanguage: language };
  }
  const area =
    language === 'en' && WHOLE_CITY_AREA_NAMES.includes(areaName)
      ? {
          areaName: getTranslator(language)('notices.places.wholeCity'),
          areaNameLanguage: language,
        }
      : { areaName, areaNameLanguage: 'ja' as const };
  return { title, body, language: 'ja', ...area };
}

/** Always in `language`, and prefixed for a drill. */
export function formatHeadline(notice: PublishedNotice, language: Language): string {
  const text = getPublishedText(notice, language);
  const headline = text.language === language ? text.title : composeEnglishHeadline(notice);
  const drillPrefix = getTranslator(language)('notices.drillPrefix');
  return notice.isDrill && !headline.startsWith(drillPrefix) ? drillPrefix + headline : headline;
}

export function formatLevelLabel(notice: PublishedNotice, language: Language): string {
  const t = getTranslator(language);
  const { category, level, alertLevel, isCancellation } = notice;
  if (isCancellation) return t('notices.cancellation');
  if (alertLevel === null) {
    // 注意報 and 警報 are JMA's terms, so other categories do not use them.
    return category === 'weather'
      ? t(`notices.weatherLevels.${level}`)
      : t(`notices.levels.${level}`);
  }
  return isEvacuationOrder(notice)
    ? t('notices.orderLevel', { alertLevel })
    : t('notices.equivalentLevel', { alertLevel });
}

/** What the alert level asks of people. Null for a cancellation, and without an alert level. */
export function formatLevelAction(notice: PublishedNotice, language: Language): string | null {
  const alertLevel = ALERT_LEVELS.find((level) => level === notice.alertLevel);
  if (alertLevel === undefined || notice.isCancellation) return null;
  return getTranslator(language)(`notices.levelActions.level${alertLevel}`);
}

/** For use inside a sentence: the English name of the current position is in lower case. */
function formatPlaceName(place: UserPlace, language: Language): string {
  return place.useCurrent ? getTranslator(language)('notices.places.currentPosition') : place.label;
}

export function formatPlaceNames(places: UserPlace[], language: Language): string {
  return places
    .map((place) => formatPlaceName(place, language))
    .join(getTranslator(language)('common.listSeparator'));
}

/** Names `coveredPlaces` for an evacuation notice or a sediment alert, and otherwise the area. */
export function formatPlaceLabel(
  notice: PublishedNotice,
  coveredPlaces: UserPlace[],
  language: Language,
): string {
  const t = getTranslator(language);
  const { areaName } = getPublishedText(notice, language);
  if (coveredPlaces.length === 0) return areaName;
  const placeNames = formatPlaceNames(coveredPlaces, language);
  switch (notice.category) {
    case 'evacuation':
      return t('notices.places.aroundWithArea', { placeNames, areaName });
    case 'sediment_alert':
      return t('notices.places.around', { placeNames });
    default:
      return areaName;
  }
}

export function composeNotification(
  notice: PublishedNotice,
  coveredPlaces: UserPlace[],
  language: Language,
): LocalNotification {
  const text = getPublishedText(notice, language);
  const summary = [
    formatLevelLabel(notice, language),
    formatPlaceLabel(notice, coveredPlaces, language),
  ].join(getTranslator(language)('common.factSeparator'));
  const untranslatedLines =
    text.language === language ? [] : [formatLevelAction(notice, language), text.title];
  return {
    noticeId: notice.id,
    title: formatHeadline(notice, language),
    body: [summary, ...untranslatedLines, text.body].filter(Boolean).join('\n'),
    // A lift must not use the notification channel of the emergency that it ends.
    level: notice.isCancellation ? 'info' : notice.level,
  };
}
