import { useEffect } from 'react';

import { useAppStore } from '@/redux/hooks';
import { updateDeviceState } from '@/redux/slices/deviceSlice';
import { refreshDeviceState } from '@/redux/thunks/deviceThunks';

import { useServices } from './useServices';

/** Keeps the `device` slice current. */
export function useDeviceSync(): void {
  const { network, system } = useServices();
  const { dispatch, persistence } = useAppStore();

  useEffect(() => {
    void dispatch(refreshDeviceState());
    const subscriptions = [
      network.watchConnectionType((connectionType) =>
        dispatch(updateDeviceState({ connectionType })),
      ),
      system.watchScreenReader((isScreenReaderEnabled) =>
        dispatch(updateDeviceState({ isScreenReaderEnabled })),
      ),
      system.watchForeground((isForeground) => {
        dispatch(updateDeviceState({ isForeground }));
        if (isForeground) {
          // A permission may have changed in system settings.
          void dispatch(refreshDeviceState());
        } else {
          // Android stops the timer that would write these changes.
          void persistence.flushWrites();
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, network, persistence, system]);
}
