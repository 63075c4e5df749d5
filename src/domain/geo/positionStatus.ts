import type { PermissionStatus, PositionFix } from '@/types/device';

/** At a walking pace, an older fix can be a minute's walk from the real position. */
const STALE_FIX_AGE_MS = 60_000;

/** `unavailable`: permission is granted, but positioning is switched off or has failed. */
export type PositionStatus = 'denied' | 'unavailable' | 'searching' | 'stale' | 'current';

interface PositionInput {
  permission: PermissionStatus;
  fix: PositionFix | null;
  hasPositioningError: boolean;
}

export function getPositionStatus(
  { permission, fix, hasPositioningError }: PositionInput,
  nowMs: number,
): PositionStatus {
  if (permission !== 'granted') return 'denied';
  if (fix === null) return hasPositioningError ? 'unavailable' : 'searching';
  return nowMs - fix.timestampMs > STALE_FIX_AGE_MS ? 'stale' : 'current';
}
