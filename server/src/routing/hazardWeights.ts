import type { HazardLayerId } from '../hazards/hazards.schemas.js';
import type { AvoidableHazardType } from './routing.schemas.js';

export type RoutingProfile = AvoidableHazardType | 'shortest';

/** A union of the flags below: every hazard that applies to a part of a way. */
export type HazardFlags = number;

export const HAZARD_FLAG = {
  floodBelow50Cm: 1 << 0,
  floodBelow3M: 1 << 1,
  floodBelow5M: 1 << 2,
  floodFrom5M: 1 << 3,
  sedimentWarning: 1 << 4,
  sedimentSpecial: 1 << 5,
  underpass: 1 << 6,
};

/** Marks an edge that leaves the coverage of a published layer of the hazard. */
export const NO_DATA_FLAG: Record<AvoidableHazardType, HazardFlags> = {
  flood: 1 << 7,
  sediment: 1 << 8,
};

/** The same as a sediment warning zone, or a flood depth of 0.5 to 3 m. */
export const NO_DATA_WEIGHT = 6;

/** Indexed by the inundation layer's `level`. Higher levels use the last flag. */
const FLOOD_FLAGS = [
  HAZARD_FLAG.floodBelow50Cm,
  HAZARD_FLAG.floodBelow3M,
  HAZARD_FLAG.floodBelow5M,
  HAZARD_FLAG.floodFrom5M,
];

export const ANY_FLOOD_FLAG = FLOOD_FLAGS.reduce((mask, flag) => mask | flag);

interface RoutedLayer {
  layerId: HazardLayerId;
  hazardType: AvoidableHazardType;
  mask: HazardFlags;
}

/** The layers that a route reports, with the flags that belong to each. */
export const ROUTED_LAYERS: RoutedLayer[] = [
  { layerId: 'inundation', hazardType: 'flood', mask: ANY_FLOOD_FLAG },
  { layerId: 'sediment_warning', hazardType: 'sediment', mask: HAZARD_FLAG.sedimentWarning },
  { layerId: 'sediment_special', hazardType: 'sediment', mask: HAZARD_FLAG.sedimentSpecial },
];

/** The cost of one metre, highest first. A* needs every weight to be at least 1. */
const WEIGHTS: Record<RoutingProfile, { flag: HazardFlags; weight: number }[]> = {
  shortest: [],
  flood: [
    { flag: HAZARD_FLAG.underpass, weight: 200 },
    { flag: HAZARD_FLAG.floodFrom5M, weight: 20 },
    { flag: HAZARD_FLAG.floodBelow5M, weight: 12 },
    { flag: HAZARD_FLAG.floodBelow3M, weight: 6 },
    { flag: HAZARD_FLAG.floodBelow50Cm, weight: 2 },
  ],
  sediment: [
    { flag: HAZARD_FLAG.sedimentSpecial, weight: 20 },
    { flag: HAZARD_FLAG.sedimentWarning, weight: 6 },
  ],
};

export function getWeight(profile: RoutingProfile, flags: HazardFlags): number {
  return WEIGHTS[profile].find(({ flag }) => (flags & flag) !== 0)?.weight ?? 1;
}

/** Returns 0 for a layer that does not affect routes. */
export function getZoneFlag(layerId: HazardLayerId, level: number): HazardFlags {
  if (layerId === 'inundation') return FLOOD_FLAGS[level] ?? HAZARD_FLAG.floodFrom5M;
  return ROUTED_LAYERS.find((layer) => layer.layerId === layerId)?.mask ?? 0;
}
