import { useEffect } from 'react';

import { useAppStore, useStoreSelector } from '@/redux/hooks';
import { reportPositioningError, setPositionFix } from '@/redux/slices/locationSlice';

import { useServices } from './useServices';

/** Keeps the `location` slice current while the app is in the foreground. */
export function usePositionSync(): void {
  const { location } = useServices();
  const { dispatch, getState } = useAppStore();
  const isEnabled = useStoreSelector(
    ({ device }) => device.isForeground && device.permissions.location === 'granted',
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isSubscribed = true;

    location.getLastKnownFix().then(
      (fix) => {
        if (isSubscribed && fix !== null && getState().location.fix === null) {
          dispatch(setPositionFix(fix));
        }
      },
      // The last known fix only shortens the wait; `watchPosition` reports a real failure.
      () => undefined,
    );
    const unsubscribe = location.watchPosition(
      (fix) => dispatch(setPositionFix(fix)),
      () => dispatch(reportPositioningError()),
    );

    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [dispatch, getState, isEnabled, location]);
}
