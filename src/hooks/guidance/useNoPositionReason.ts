import { usePositionStatus } from '@/hooks/usePositionStatus';

/** Why a screen has no fix. */
export function useNoPositionReason(): 'denied' | 'unavailable' | 'searching' {
  const status = usePositionStatus();
  return status === 'denied' || status === 'unavailable' ? status : 'searching';
}
