import { DataPackError } from '@/services/dataPack/errors';
import type { DataPackVersion } from '@/types/api';
import type { DataPack } from '@/types/dataPack';
import { dataPackVersionSchema } from '@/validations/packContents.schemas';

import { selectIsDownloadPending, selectIsWaitingForWifi } from '../selectors/dataPackSelectors';
import {
  allowCellularDownload,
  completeUpdate,
  deferUpdate,
  failUpdate,
  recordInstallation,
  recordMeshTiles,
  requestDownload,
  setInstallProgress,
  setLatestRelease,
  setPackStatus,
  startUpdate,
} from '../slices/dataPackSlice';
import { selectIsOnline } from '../slices/deviceSlice';
import { updateSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

/** Resolves to null when no pack is installed or it is damaged. Repeated calls share one load. */
export function loadInstalledPack(): AppThunk<Promise<DataPack | null>> {
  return async (dispatch, getState, { dataPack, getPersistence }) => {
    await getPersistence().waitForRehydration();
    const { status, progress } = getState().dataPack;
    // During an installation the load would wait for the whole download.
    if (status === 'ready' || progress !== null) return dataPack.getLoadedPack();

    try {
      const pack = await dataPack.loadPack(getState().settings.dataPackVersion);
      if (pack) dispatch(updateSettings({ dataPackVersion: pack.manifest.version }));
      dispatch(setPackStatus(pack ? 'ready' : 'missing'));
      return pack;
    } catch {
      dispatch(setPackStatus('damaged'));
      return null;
    }
  };
}

/** Deletes what an update or a killed process left behind. Call it at launch, after the load. */
export function deleteUnusedPackFiles(): AppThunk {
  return async (_dispatch, getState, { dataPack }) => {
    const state = getState();
    // In both cases the version in use is uncertain, so any directory could be the only good one.
    if (state.storageFaults.settings !== undefined || state.dataPack.status === 'damaged') return;
    // A failure only wastes space until the next launch.
    await dataPack.deleteUnusedFiles(state.settings.dataPackVersion).catch(() => undefined);
  };
}

function installRelease(release: DataPackVersion): AppThunk {
  return async (dispatch, _getState, { dataPack, getPersistence }) => {
    dispatch(setInstallProgress({ stage: 'downloading', percent: 0 }));
    await dataPack.installPack(release, (progress) => dispatch(setInstallProgress(progress)));
    // If this write fails, the next launch loads the previous pack, which is still on disk.
    dispatch(updateSettings({ dataPackVersion: release.version }));
    dispatch(recordInstallation());
    await getPersistence().flushWrites();
  };
}

/** Checks the city's version, and installs it if it is needed and the connection is allowed. */
export function syncDataPack(): AppThunk {
  return async (dispatch, getState, { content }) => {
    if (getState().dataPack.isUpdating || getState().device.isDeletingData) return;
    if (!selectIsOnline(getState())) {
      dispatch(deferUpdate());
      return;
    }
    const shouldDefer = (): boolean =>
      selectIsWaitingForWifi(getState()) || getState().device.isDeletingData;

    dispatch(startUpdate());
    try {
      const release = dataPackVersionSchema.parse(await content.fetchDataPackVersion());
      dispatch(setLatestRelease(release));
      if (shouldDefer()) {
        dispatch(deferUpdate());
        return;
      }
      if (selectIsDownloadPending(getState())) await dispatch(installRelease(release));
      dispatch(completeUpdate({ nowMs: Date.now() }));
    } catch (error) {
      const failure = error instanceof DataPackError ? error.failure : 'network';
      dispatch(shouldDefer() ? deferUpdate() : failUpdate({ failure, nowMs: Date.now() }));
    }
  };
}

/** The user's version check. A download that was already offered may then use mobile data. */
export function updateDataPackNow(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    if (state.device.connectionType === 'cellular' && selectIsDownloadPending(state)) {
      dispatch(allowCellularDownload());
    }
    await dispatch(syncDataPack());
  };
}

/** Downloads the pack even if its version is installed, which replaces a damaged file. */
export function downloadDataPackNow(): AppThunk {
  return async (dispatch) => {
    dispatch(requestDownload());
    await dispatch(updateDataPackNow());
  };
}

export function downloadDataPackOnWifi(): AppThunk {
  return async (dispatch) => {
    dispatch(updateSettings({ wifiOnly: true }));
    dispatch(requestDownload());
    await dispatch(syncDataPack());
  };
}

export function fetchMeshTiles(version: string, meshCode: string): AppThunk {
  return async (dispatch, _getState, { dataPack }) => {
    await dataPack.installMeshTiles(version, meshCode);
    dispatch(recordMeshTiles({ version, meshCode }));
  };
}
