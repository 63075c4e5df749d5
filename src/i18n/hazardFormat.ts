import type { TFunction } from 'i18next';

import {
  hasHazardData,
  listUnmappedHazardTypes,
  listZonesWorstFirst,
} from '@/domain/hazards/hazardReport';
import type { HazardLayerId, LegendEntry } from '@/types/api';
import type { HazardReport, HazardReportState, HazardZone } from '@/types/hazards';

import { formatHazardTypes } from './facilityFormat';

/** A class that this version of the app does not know keeps the pack's Japanese label. */
export function formatHazardClass(
  t: TFunction,
  layerId: HazardLayerId,
  entry: LegendEntry,
): string {
  return t(`hazards.classes.${layerId}.${entry.value}`, { defaultValue: entry.label });
}

export function formatZoneValue(
  t: TFunction,
  { layerId, classes }: Pick<HazardZone, 'layerId' | 'classes'>,
): string {
  return classes
    .map((entry) => formatHazardClass(t, layerId, entry))
    .join(t('common.listSeparator'));
}

/** For example "Inundation 0.5–3.0 m". */
export function formatHazardZone(t: TFunction, zone: HazardZone): string {
  return t(`hazards.zones.${zone.layerId}`, { value: formatZoneValue(t, zone).toLowerCase() });
}

function formatReportWithoutZones(t: TFunction, report: HazardReport): string {
  if (!hasHazardData(report)) return t('hazards.summary.noData');
  const unmappedTypes = listUnmappedHazardTypes(report);
  return unmappedTypes.length > 0
    ? t('hazards.summary.unmapped', { hazards: formatHazardTypes(unmappedTypes, t) })
    : t('hazards.summary.outsideZones');
}

/** The names of the zones, worst first, or one phrase that says why there are none. */
export function listSummaryItems(t: TFunction, state: HazardReportState): string[] {
  if (state.status !== 'ready') return [t(`hazards.summary.${state.status}`)];
  const zones = listZonesWorstFirst(state.report);
  if (zones.length === 0) return [formatReportWithoutZones(t, state.report)];
  // A special warning area is part of a warning area, so naming both adds nothing.
  const isInSpecialArea = zones.some(({ layerId }) => layerId === 'sediment_special');
  return zones
    .filter(({ layerId }) => !(isInSpecialArea && layerId === 'sediment_warning'))
    .map((zone) => formatHazardZone(t, zone));
}

/** Names the worst `maxZoneCount` zones and counts the rest. */
export function formatHazardSummary(
  t: TFunction,
  state: HazardReportState,
  maxZoneCount = Infinity,
): string {
  const items = listSummaryItems(t, state);
  const summary = items.slice(0, maxZoneCount).join(t('common.factSeparator'));
  const zoneCount = items.length - maxZoneCount;
  return zoneCount > 0 ? `${summary} ${t('hazards.summary.moreZones', { zoneCount })}` : summary;
}
