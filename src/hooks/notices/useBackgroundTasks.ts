import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsDeliveryEnabled } from '@/redux/selectors/deliverySelectors';
import { selectIsWatchingInBackground } from '@/redux/selectors/watchAreaSelectors';

/** Starts and stops the OS's tasks. A refused call is repeated on each return to the foreground. */
export function useBackgroundTasks(): void {
  const { background } = useServices();
  const { t } = useTranslation();
  const canConfigureTasks = useStoreSelector(
    (state) => state.device.isLoaded && state.device.isForeground && selectIsDeliveryEnabled(state),
  );
  const isWatchingInBackground = useStoreSelector(selectIsWatchingInBackground);

  useEffect(() => {
    if (!canConfigureTasks) return;
    const serviceText = t('watchAreas.foregroundService', { returnObjects: true });
    void Promise.allSettled([
      background.startPeriodicRefresh(),
      isWatchingInBackground
        ? background.startLocationUpdates(serviceText)
        : background.stopLocationUpdates(),
    ]);
  }, [background, canConfigureTasks, isWatchingInBackground, t]);
}
