import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsDownloadPending, selectUpdatePhase } from '@/redux/selectors/dataPackSelectors';
import { updateSettings } from '@/redux/slices/settingsSlice';
import {
  downloadDataPackNow,
  downloadDataPackOnWifi,
  updateDataPackNow,
} from '@/redux/thunks/dataPackThunks';
import type { DataPackVersion } from '@/types/api';
import type { DataPackFailure, DataPackUpdatePhase } from '@/types/dataPack';
import type { ConnectionType } from '@/types/device';

interface DataPackUpdate {
  phase: DataPackUpdatePhase;
  failure: DataPackFailure | null;
  latestRelease: DataPackVersion | null;
  connectionType: ConnectionType;
  /** A download is running, or will start by itself when it can. */
  isPending: boolean;
  isInstalling: boolean;
  isWifiOnly: boolean;
  setWifiOnly: (wifiOnly: boolean) => void;
  updateNow: () => void;
  downloadNow: () => void;
  waitForWifi: () => void;
}

/** The state and the actions of the pack download. It does not render on progress. */
export function useDataPackUpdate(): DataPackUpdate {
  const dispatch = useStoreDispatch();
  return {
    phase: useStoreSelector(selectUpdatePhase),
    failure: useStoreSelector((state) => state.dataPack.failure),
    latestRelease: useStoreSelector((state) => state.dataPack.latestRelease),
    connectionType: useStoreSelector((state) => state.device.connectionType),
    isPending: useStoreSelector(selectIsDownloadPending),
    isInstalling: useStoreSelector((state) => state.dataPack.progress !== null),
    isWifiOnly: useStoreSelector((state) => state.settings.wifiOnly),
    setWifiOnly: (wifiOnly) => dispatch(updateSettings({ wifiOnly })),
    updateNow: () => void dispatch(updateDataPackNow()),
    downloadNow: () => void dispatch(downloadDataPackNow()),
    waitForWifi: () => void dispatch(downloadDataPackOnWifi()),
  };
}
