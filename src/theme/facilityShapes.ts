import type { FacilityType } from '@/types/api';

/** Corner radius as a fraction of the size. The shape tells the types apart without colour. */
export const FACILITY_CORNER_RATIOS: Record<FacilityType, number> = {
  shelter: 0.22,
  emergency_shelter: 0.5,
  aed: 0.36,
};
