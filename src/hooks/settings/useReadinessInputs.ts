import type { ReadinessInputs } from '@/domain/readiness/readiness';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStoreSelector } from '@/redux/hooks';
import { selectPushStatus } from '@/redux/selectors/deliverySelectors';
import { selectIsWatchingInBackground } from '@/redux/selectors/watchAreaSelectors';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { selectLastContactAt } from '@/redux/slices/pushSlice';

export function useReadinessInputs(): ReadinessInputs {
  const packStatus = useDataPackStatus();
  const { isInstalling } = useDataPackUpdate();

  return {
    isPackLoaded: packStatus === 'ready',
    isPackPending: packStatus === 'loading' || isInstalling,
    areNotificationsAllowed: useStoreSelector(
      (state) => state.device.permissions.notifications === 'granted',
    ),
    isEvacuationCategoryEnabled: useStoreSelector((state) => state.settings.categories.evacuation),
    isWatchingInBackground: useStoreSelector(selectIsWatchingInBackground),
    isOnline: useStoreSelector(selectIsOnline),
    pushStatus: useStoreSelector(selectPushStatus),
    lastContactAt: useStoreSelector(selectLastContactAt),
    nowMs: useCurrentTime(),
  };
}
