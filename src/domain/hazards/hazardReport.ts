import type { HazardLayerId, HazardType } from '@/types/api';
import type { HazardReport, HazardZone } from '@/types/hazards';

const HIGH_LIQUEFACTION_LEVEL = 2;

const LAYER_HAZARD_TYPES = {
  inundation: 'flood',
  sediment_warning: 'sediment',
  sediment_special: 'sediment',
  seismic_intensity: 'earthquake',
  liquefaction: 'earthquake',
  active_fault: 'earthquake',
} as const satisfies Record<HazardLayerId, HazardType>;

export type LayerHazardType = (typeof LAYER_HAZARD_TYPES)[HazardLayerId];

export function hasHazardData(report: HazardReport): boolean {
  return report.some(({ status }) => status !== 'noData');
}

/**
 * Flood and sediment, where their layer has no data: having no zone there says nothing about them.
 * A special warning area is part of a warning area, so `sediment_warning` alone decides sediment.
 */
export function listUnmappedHazardTypes(report: HazardReport): LayerHazardType[] {
  return report
    .filter(({ layerId }) => layerId === 'inundation' || layerId === 'sediment_warning')
    .filter(({ status }) => status === 'noData')
    .map(({ layerId }) => LAYER_HAZARD_TYPES[layerId]);
}

/** Predicted intensity covers the whole city, so a warning for it would be on everywhere. */
export function isWarningZone({ layerId, level }: HazardZone): boolean {
  if (layerId === 'liquefaction') return level >= HIGH_LIQUEFACTION_LEVEL;
  return LAYER_HAZARD_TYPES[layerId] !== 'earthquake';
}

/** `level` is not comparable across layers, so layers are ranked by their risk to life first. */
function getZonePriority(zone: HazardZone): number {
  if (!isWarningZone(zone)) return 0;
  return zone.layerId === 'liquefaction' ? 1 : 2;
}

/** Inundation and sediment, then high liquefaction, then the rest; each by descending level. */
export function listZonesWorstFirst(report: HazardReport): HazardZone[] {
  return report
    .filter((result) => result.status === 'inZone')
    .sort(
      (first, second) =>
        getZonePriority(second) - getZonePriority(first) || second.level - first.level,
    );
}

/** The distinct hazards of the zones at the point, worst first. */
export function listHazardTypes(report: HazardReport): LayerHazardType[] {
  const zones = listZonesWorstFirst(report);
  return [...new Set(zones.map(({ layerId }) => LAYER_HAZARD_TYPES[layerId]))];
}
