import type { TFunction } from 'i18next';

import { hasHazardData, listZonesWorstFirst } from '@/domain/hazards/hazardReport';
import type { HazardLayerId, LegendEntry } from '@/types/api';
import type { HazardReportState, HazardZone } from '@/types/hazards';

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
  return t(`hazards.zones.${zone.layerId}`, { value: formatZoneValue(t, zone) });
}

/** Names the worst `maxZoneCount` zones and counts the rest, or says why there are none. */
export function formatHazardSummary(
  t: TFunction,
  state: HazardReportState,
  maxZoneCount = Infinity,
): string {
  if (state.status !== 'ready') return t(`hazards.summary.${state.status}`);
  if (!hasHazardData(state.report)) return t('hazards.summary.noData');

  const zoneNames = listZonesWorstFirst(state.report).map((zone) => formatHazardZone(t, zone));
  if (zoneNames.length === 0) return t('hazards.summary.outsideZones');
  const zones = zoneNames.slice(0, maxZoneCount).join(t('common.factSeparator'));
  const zoneCount = zoneNames.length - maxZoneCount;
  return zoneCount > 0 ? t('hazards.summary.moreZones', { zones, zoneCount }) : zones;
}
