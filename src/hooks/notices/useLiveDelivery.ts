import { useEffect } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServices } from '@/hooks/useServices';
import { useAppStore, useStoreSelector } from '@/redux/hooks';
import { selectIsDeliveryEnabled, selectMeshSet } from '@/redux/selectors/deliverySelectors';
import { selectIsWatchingInBackground } from '@/redux/selectors/watchAreaSelectors';
import { selectIsForeground, selectIsOnline } from '@/redux/slices/deviceSlice';
import {
  refreshNotices,
  startLiveDelivery,
  stopLiveDelivery,
} from '@/redux/thunks/noticeSyncThunks';

export function useLiveDelivery(): void {
  const { push } = useServices();
  const { dispatch, getState } = useAppStore();
  const nowMs = useCurrentTime();
  // Until the permissions have been read, the stored current mesh may be one to stop watching.
  const isEnabled = useStoreSelector(
    (state) => state.device.isLoaded && selectIsDeliveryEnabled(state),
  );
  const meshSetKey = useStoreSelector((state) => selectMeshSet(state, nowMs).join());
  const isOnline = useStoreSelector(selectIsOnline);
  const isForeground = useStoreSelector(selectIsForeground);

  useEffect(() => {
    if (!isEnabled) return undefined;
    dispatch(startLiveDelivery());
    return () => {
      // Android unmounts an app that is swiped away, while its foreground service keeps running.
      if (!selectIsWatchingInBackground(getState())) dispatch(stopLiveDelivery());
    };
  }, [dispatch, getState, isEnabled]);

  useEffect(() => {
    if (isEnabled) void dispatch(refreshNotices());
  }, [dispatch, isEnabled, meshSetKey]);

  // This runs during onboarding too, which is where an offline Delete all data leaves the app.
  useEffect(() => {
    if (isOnline && isForeground) void push.retryPendingUnsubscribes();
  }, [isForeground, isOnline, push]);
}
