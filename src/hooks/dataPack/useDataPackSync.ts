import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsWaitingForWifi, selectUpdatePhase } from '@/redux/selectors/dataPackSelectors';
import { selectIsForeground, selectIsOnline } from '@/redux/slices/deviceSlice';
import {
  deleteUnusedPackFiles,
  loadInstalledPack,
  syncDataPack,
} from '@/redux/thunks/dataPackThunks';

import { useDataPackStatus } from './useDataPackStatus';
import { useMeshTileSync } from './useMeshTileSync';

function usePackLoad(): void {
  const dispatch = useStoreDispatch();
  const isForeground = useStoreSelector(selectIsForeground);
  const isDamaged = useDataPackStatus() === 'damaged';

  useEffect(() => {
    void dispatch(loadInstalledPack()).then(() => dispatch(deleteUnusedPackFiles()));
  }, [dispatch]);

  // A read error can be temporary, and offline a second read is the only remedy.
  useEffect(() => {
    if (isDamaged && isForeground) void dispatch(loadInstalledPack());
  }, [dispatch, isDamaged, isForeground]);
}

function useScheduledVersionCheck(isEnabled: boolean): void {
  const dispatch = useStoreDispatch();
  const nextCheckAtMs = useStoreSelector((state) => state.dataPack.nextCheckAtMs);
  // A deferred download stays due, so the end of the wait for Wi-Fi starts it.
  const isWaitingForWifi = useStoreSelector(selectIsWaitingForWifi);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const checkVersion = (): void => void dispatch(syncDataPack());
    const delayMs = nextCheckAtMs - Date.now();
    if (delayMs <= 0) return checkVersion();
    const timer = setTimeout(checkVersion, delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, isEnabled, isWaitingForWifi, nextCheckAtMs]);
}

/** The OS would continue a Wi-Fi-only download over mobile data. */
function useAbortOnWifiLoss(): void {
  const { dataPack } = useServices();
  const shouldAbort = useStoreSelector(
    (state) => selectUpdatePhase(state) === 'downloading' && selectIsWaitingForWifi(state),
  );

  useEffect(() => {
    if (shouldAbort) dataPack.abortDownloads();
  }, [dataPack, shouldAbort]);
}

/** Loads the installed pack and keeps it current. */
export function useDataPackSync(): void {
  const canDownload = useStoreSelector(
    (state) =>
      state.device.isLoaded &&
      state.dataPack.status !== 'loading' &&
      selectIsForeground(state) &&
      selectIsOnline(state),
  );

  usePackLoad();
  useScheduledVersionCheck(canDownload);
  useAbortOnWifiLoss();
  useMeshTileSync(canDownload);
}
