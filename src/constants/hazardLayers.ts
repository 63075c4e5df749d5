import type { HazardLayerId } from '@/types/api';

/** In the order in which the Layer Picker and Hazard Check list them. */
export const HAZARD_LAYER_IDS = [
  'inundation',
  'sediment_warning',
  'sediment_special',
  'seismic_intensity',
  'liquefaction',
  'active_fault',
] as const satisfies HazardLayerId[];
