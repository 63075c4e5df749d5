import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsForeground, selectIsOnline } from '@/redux/slices/deviceSlice';
import { invalidateFacilityStatuses } from '@/redux/slices/facilityStatusesSlice';
import { refreshFacilityStatuses } from '@/redux/thunks/facilityStatusThunks';

const REFRESH_INTERVAL_MS = 60_000;

/** Refreshes open statuses while the app is in the foreground, online and has a data pack. */
export function useFacilityStatusSync(): void {
  const dispatch = useStoreDispatch();
  const isEnabled = useStoreSelector(
    (state) =>
      selectIsForeground(state) && selectIsOnline(state) && state.settings.dataPackVersion !== '',
  );
  // A notice often announces that shelters have opened, so each one restarts the polling.
  const latestNoticeId = useStoreSelector((state) => state.notices.receivedIds.at(-1));

  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const refreshStatuses = (): void => void dispatch(refreshFacilityStatuses(controller.signal));
    refreshStatuses();
    const timer = setInterval(refreshStatuses, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [dispatch, isEnabled, latestNoticeId]);

  useEffect(() => {
    if (!isEnabled) dispatch(invalidateFacilityStatuses());
  }, [dispatch, isEnabled]);
}
