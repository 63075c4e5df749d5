import { useCallback, useSyncExternalStore } from 'react';

import { getPositionStatus, type PositionStatus } from '@/domain/geo/positionStatus';
import { useAppStore } from '@/redux/hooks';

const STALENESS_CHECK_INTERVAL_MS = 5_000;

/** Renders only when the status changes, not on each fix. */
export function usePositionStatus(): PositionStatus {
  const store = useAppStore();

  const subscribeToStatus = useCallback(
    (onChange: () => void) => {
      const unsubscribe = store.subscribe(onChange);
      const timer = setInterval(onChange, STALENESS_CHECK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [store],
  );

  return useSyncExternalStore(subscribeToStatus, () => {
    const { device, location } = store.getState();
    return getPositionStatus({ ...location, permission: device.permissions.location }, Date.now());
  });
}
