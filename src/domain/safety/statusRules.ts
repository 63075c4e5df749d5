import type { CheckResult, SafetyStatus } from '@/types/safety';

const DUPLICATE_WINDOW_MS = 10 * 60_000;

export function isEmergencyResult(result: CheckResult | null): boolean {
  return result === 'need_help' || result === 'injured';
}

/**
 * Returns `latestRecord` when `newRecord` repeats it within 10 minutes, so that Save followed by
 * Share is one history entry. A later repetition is a new report with its own time.
 */
export function deduplicateStatus(
  newRecord: SafetyStatus,
  latestRecord: SafetyStatus | undefined,
): SafetyStatus {
  if (latestRecord === undefined) return newRecord;
  const ageMs = Date.parse(newRecord.createdAt) - Date.parse(latestRecord.createdAt);
  const isDuplicate =
    Math.abs(ageMs) < DUPLICATE_WINDOW_MS &&
    newRecord.status === latestRecord.status &&
    newRecord.facilityId === latestRecord.facilityId &&
    newRecord.message === latestRecord.message;
  return isDuplicate ? latestRecord : newRecord;
}
