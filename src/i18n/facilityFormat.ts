import type { TFunction } from 'i18next';

import type { Facility, FacilityStatus, HazardType } from '@/types/api';
import type { Language } from '@/types/device';

import { formatRecentTime } from './dateFormat';
import { getTranslator } from './index';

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

/** A displayed status was fetched within the last minute, so `fetchedAt` serves as the clock. */
export function formatStatusTime(
  { updatedAt }: FacilityStatus,
  fetchedAt: string,
  language: Language,
): string {
  const time = formatRecentTime(updatedAt, language, Date.parse(fetchedAt));
  return getTranslator(language)('facility.statusTime', { time });
}
