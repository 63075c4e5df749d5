import { computeDistanceM } from '@/domain/geo/geodesy';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import type { Coordinate } from '@/types/api';
import type { PositionFix } from '@/types/device';

const ARRIVAL_RADIUS_M = 20;
const LOW_ACCURACY_THRESHOLD_M = 50;

/** A stale fix may be from an earlier visit, so it never counts as an arrival. */
export function hasArrivedAt(target: Coordinate, fix: Coordinate, status: PositionStatus): boolean {
  return status === 'current' && computeDistanceM(fix, target) <= ARRIVAL_RADIUS_M;
}

export function hasLowAccuracy({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM > LOW_ACCURACY_THRESHOLD_M;
}
