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

/** Predicted intensity covers the whole city, so a warning for it would be on everywhere. */
export function isWarningZone({ layerId, level }: HazardZone): boolean {
  if (layerId === 'liquefaction') return level >= HIGH_LIQUEFACTION_LEVEL;
  return LAYER_HAZARD_TYPES[layerId] !== 'earthquake';
}

/** Warning zones come before the others, and within each group a higher level comes first. */
export function listZonesWorstFirst(report: HazardReport): HazardZone[] {
  return report
    .filter((result) => result.status === 'inZone')
    .sort(
      (first, second) =>
        Number(isWarningZone(second)) - Number(isWarningZone(first)) || second.level - first.level,
    );
}

/** The distinct hazards of the zones at the point, worst first. */
export function listHazardTypes(report: HazardReport): LayerHazardType[] {
  const zones = listZonesWorstFirst(report);
  return [...new Set(zones.map(({ layerId }) => LAYER_HAZARD_TYPES[layerId]))];
}
