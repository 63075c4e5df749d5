import type { CLUSTER_COUNT_STEPS, SITE_COUNT_STEPS } from '@/constants/markers';
import type { FacilityType, OpenStatus } from '@/types/api';

// `npm run generate:images` writes these files from scripts/images/markerImages.ts.

export const FACILITY_MARKER_ASSETS: Record<FacilityType, Record<OpenStatus | 'target', number>> = {
  shelter: {
    unknown: require('@/assets/markers/shelter_unknown.png'),
    open: require('@/assets/markers/shelter_open.png'),
    closed: require('@/assets/markers/shelter_closed.png'),
    full: require('@/assets/markers/shelter_full.png'),
    target: require('@/assets/markers/shelter_target.png'),
  },
  emergency_shelter: {
    unknown: require('@/assets/markers/emergency_shelter_unknown.png'),
    open: require('@/assets/markers/emergency_shelter_open.png'),
    closed: require('@/assets/markers/emergency_shelter_closed.png'),
    full: require('@/assets/markers/emergency_shelter_full.png'),
    target: require('@/assets/markers/emergency_shelter_target.png'),
  },
  aed: {
    unknown: require('@/assets/markers/aed_unknown.png'),
    open: require('@/assets/markers/aed_open.png'),
    closed: require('@/assets/markers/aed_closed.png'),
    full: require('@/assets/markers/aed_full.png'),
    target: require('@/assets/markers/aed_target.png'),
  },
};

export const CLUSTER_MARKER_ASSETS: Record<(typeof CLUSTER_COUNT_STEPS)[number], number> = {
  2: require('@/assets/markers/cluster_2.png'),
  3: require('@/assets/markers/cluster_3.png'),
  4: require('@/assets/markers/cluster_4.png'),
  5: require('@/assets/markers/cluster_5.png'),
  6: require('@/assets/markers/cluster_6.png'),
  7: require('@/assets/markers/cluster_7.png'),
  8: require('@/assets/markers/cluster_8.png'),
  9: require('@/assets/markers/cluster_9.png'),
  10: require('@/assets/markers/cluster_10.png'),
  20: require('@/assets/markers/cluster_20.png'),
  50: require('@/assets/markers/cluster_50.png'),
  100: require('@/assets/markers/cluster_100.png'),
};

export const SITE_COUNT_MARKER_ASSETS: Record<(typeof SITE_COUNT_STEPS)[number], number> = {
  2: require('@/assets/markers/site_count_2.png'),
  3: require('@/assets/markers/site_count_3.png'),
  4: require('@/assets/markers/site_count_4.png'),
  5: require('@/assets/markers/site_count_5.png'),
};

export const POINT_MARKER_ASSETS: Record<'position' | 'stalePosition' | 'markedPoint', number> = {
  position: require('@/assets/markers/position.png'),
  stalePosition: require('@/assets/markers/stale_position.png'),
  markedPoint: require('@/assets/markers/marked_point.png'),
};
