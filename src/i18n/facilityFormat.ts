import type { TFunction } from 'i18next';

import { parseFloorCondition } from '@/domain/facilities/floorCondition';
import type { Facility, FacilityStatus, HazardType } from '@/types/api';
import type { Language } from '@/types/device';

import { formatRecentTime } from './dateFormat';
import { getTranslator } from './index';

/** A longer name would take more than two lines of a list row or of Facility Detail's title. */
const MAX_SHORT_NAME_LENGTH = 20;

/** A long name is set in a smaller text variant, so that whole phrases fit on a line. */
export function hasLongName({ name }: Pick<Facility, 'name'>): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}

export function formatHazardTypes(hazardTypes: HazardType[], t: TFunction): string {
  return hazardTypes
    .map((hazardType) => t(`facility.hazardTypes.${hazardType}`))
    .join(t('common.listSeparator'));
}

/** Null for an AED, which is not a place to evacuate to. */
export function formatSuitedHazards({ type, hazards }: Facility, t: TFunction): string | null {
  if (type === 'aed') return null;
  if (hazards.length === 0) return t('facility.hazardsNotStated');
  return t('facility.suitedHazards', { hazards: formatHazardTypes(hazards, t) });
}

interface ConditionText {
  /** The city's Japanese. */
  publishedText: string;
  /** Null in Japanese, and for free text: only a floor condition has a known form. */
  translatedText: string | null;
}

function translateCondition(condition: string, language: Language): string | null {
  const floorCondition = parseFloorCondition(condition);
  if (language === 'ja' || floorCondition === null) return null;
  const t = getTranslator(language);
  const { hazardType, minFloor } = floorCondition;
  return t('facility.floorCondition', { hazard: formatHazardTypes([hazardType], t), minFloor });
}

export function listConditionTexts({ conditions }: Facility, language: Language): ConditionText[] {
  return conditions
    .split('\n')
    .filter((condition) => condition !== '')
    .map((condition) => ({
      publishedText: condition,
      translatedText: translateCondition(condition, language),
    }));
}

/** A displayed status was fetched within the last minute, so `fetchedAt` serves as the clock. */
export function formatStatusTime(
  { updatedAt }: FacilityStatus,
  fetchedAt: string,
  language: Language,
): string {
  const time = formatRecentTime(updatedAt, language, Date.parse(fetchedAt));
  return getTranslator(language)('facility.statusTime', { time });
}
