import { useState } from 'react';

import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useAppStore } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { PositionFix } from '@/types/device';

import { useInterval } from './useInterval';
import { useIsScreenActive } from './useIsScreenActive';

const REFRESH_INTERVAL_MS = 2_000;

/**
 * The user's own position, refreshed every 2 s while the screen is active. It is refreshed at once
 * on return to the screen and when the position status changes, so that the two always agree.
 */
export function useSampledFix(): PositionFix | null {
  const store = useAppStore();
  const isActive = useIsScreenActive();
  const refreshKey = `${usePositionStatus()}/${isActive}`;
  const readFix = (): PositionFix | null => selectPositionFix(store.getState());
  const [fix, setFix] = useState(readFix);
  const [previousKey, setPreviousKey] = useState(refreshKey);

  if (refreshKey !== previousKey) {
    setFix(readFix());
    setPreviousKey(refreshKey);
  }
  useInterval(() => setFix(readFix()), REFRESH_INTERVAL_MS, isActive);

  return fix;
}
