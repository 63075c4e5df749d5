import type { TFunction } from 'i18next';

import type { Facility } from '@/types/api';

/** Null for an AED, which is not a place to evacuate to. */
export function formatSuitedHazards({ type, hazards }: Facility, t: TFunction): string | null {
  if (type === 'aed') return null;
  if (hazards.length === 0) return t('facility.hazardsNotStated');
  const hazardLabels = hazards.map((hazardType) => t(`facility.hazardTypes.${hazardType}`));
  return t('facility.suitedHazards', { hazards: hazardLabels.join(t('common.listSeparator')) });
}
