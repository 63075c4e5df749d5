import type { HazardType } from '@/types/api';

/** The labels that the server's `getHazardLabel` writes. */
const HAZARD_TYPES_BY_LABEL = new Map<string, HazardType>([
  ['洪水', 'flood'],
  ['土砂災害', 'sediment'],
  ['地震', 'earthquake'],
  ['津波', 'tsunami'],
  ['大規模な火事', 'fire'],
  ['内水氾濫', 'inland_flood'],
]);
const FLOOR_CONDITION_PATTERN = /^(.+):(\d+)[F階]以上(のみ)?(可|(使用|利用)可能?)?$/i;

interface FloorCondition {
  hazardType: HazardType;
  /** Numbered as in Japan: the ground floor is 1. */
  minFloor: number;
}

/** Parses a line such as `洪水：2階以上`. Returns null for the city's free text. */
export function parseFloorCondition(condition: string): FloorCondition | null {
  const [, label = '', floor] = FLOOR_CONDITION_PATTERN.exec(condition.normalize('NFKC')) ?? [];
  const hazardType = HAZARD_TYPES_BY_LABEL.get(label);
  return hazardType ? { hazardType, minFloor: Number(floor) } : null;
}
