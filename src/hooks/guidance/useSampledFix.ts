import { useCallback, useSyncExternalStore } from 'react';

import type { PositionStatus } from '@/domain/geo/positionStatus';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useAppStore } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { PositionFix } from '@/types/device';

import { useIsScreenActive } from './useIsScreenActive';

const REFRESH_INTERVAL_MS = 2_000;

interface SampledFix {
  /** The user's own position, never the city hall. */
  fix: PositionFix | null;
  positionStatus: PositionStatus;
}

/** Renders every 2 s while the screen is active, and when the status changes; not on each fix. */
export function useSampledFix(): SampledFix {
  const store = useAppStore();
  const isActive = useIsScreenActive();

  const subscribeToInterval = useCallback(
    (onChange: () => void) => {
      const timer = isActive ? setInterval(onChange, REFRESH_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isActive],
  );

  return {
    fix: useSyncExternalStore(subscribeToInterval, () => selectPositionFix(store.getState())),
    positionStatus: usePositionStatus(),
  };
}
