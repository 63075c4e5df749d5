import type { PositionStatus } from '@/domain/geo/positionStatus';
import type { PositionFix } from '@/types/device';

import { hasLowAccuracy } from './arrival';

export type SensorWarning = 'calibrateSensor' | 'noSensor';
export type GuidanceWarning = 'staleFix' | 'lowAccuracy' | SensorWarning;

/** At most one warning about the position, followed by `sensorWarning`. */
export function listGuidanceWarnings(
  fix: PositionFix,
  status: PositionStatus,
  sensorWarning: SensorWarning | null = null,
): GuidanceWarning[] {
  const warnings: GuidanceWarning[] = [];
  if (status === 'stale') warnings.push('staleFix');
  else if (hasLowAccuracy(fix)) warnings.push('lowAccuracy');
  if (sensorWarning) warnings.push(sensorWarning);
  return warnings;
}
