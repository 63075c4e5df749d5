import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { computeRetryDelayMs, VERSION_CHECK_INTERVAL_MS } from '@/domain/dataPack/updateSchedule';
import type { DataPackVersion } from '@/types/api';
import type { DataPackFailure, DataPackStatus, InstallProgress } from '@/types/dataPack';
import { type StoredDataPack, storedDataPackSchema } from '@/validations/dataPack.schemas';

import { updateDeviceState } from './deviceSlice';
import { updateSettings } from './settingsSlice';

interface DataPackState extends StoredDataPack {
  status: DataPackStatus;
  /** The server's answer to the latest successful version check. */
  latestRelease: DataPackVersion | null;
  /** True from the start of a version check until the end of the installation that follows it. */
  isUpdating: boolean;
  progress: InstallProgress | null;
  /** The user asked for this download, so it ignores the Wi-Fi-only setting. */
  isCellularAllowed: boolean;
  failure: DataPackFailure | null;
  failureCount: number;
  nextCheckAtMs: number;
}

const initialState: DataPackState = {
  ...storedDataPackSchema.parse({}),
  status: 'loading',
  latestRelease: null,
  isUpdating: false,
  progress: null,
  isCellularAllowed: false,
  failure: null,
  failureCount: 0,
  nextCheckAtMs: 0,
};

function endUpdate(state: DataPackState, nextCheckAtMs: number): void {
  state.isUpdating = false;
  state.progress = null;
  state.nextCheckAtMs = nextCheckAtMs;
}

export const dataPackSlice = createSlice({
  name: 'dataPack',
  initialState,
  reducers: {
    setPackStatus(state, action: PayloadAction<DataPackStatus>) {
      state.status = action.payload;
    },
    requestDownload(state) {
      state.isDownloadRequested = true;
    },
    allowCellularDownload(state) {
      state.isCellularAllowed = true;
    },
    startUpdate(state) {
      state.isUpdating = true;
      state.failure = null;
    },
    setLatestRelease(state, action: PayloadAction<DataPackVersion>) {
      state.latestRelease = action.payload;
    },
    setInstallProgress(state, { payload }: PayloadAction<InstallProgress>) {
      // Assigning fields keeps the state's identity while the percentage is unchanged.
      state.progress = Object.assign(state.progress ?? {}, payload);
    },
    recordInstallation(state) {
      state.status = 'ready';
      state.isDownloadRequested = false;
      state.meshTiles = null;
    },
    completeUpdate(state, { payload }: PayloadAction<{ nowMs: number }>) {
      state.failureCount = 0;
      state.isCellularAllowed = false;
      endUpdate(state, payload.nowMs + VERSION_CHECK_INTERVAL_MS);
    },
    deferUpdate(state) {
      endUpdate(state, 0);
    },
    failUpdate(state, { payload }: PayloadAction<{ failure: DataPackFailure; nowMs: number }>) {
      state.failure = payload.failure;
      state.failureCount += 1;
      endUpdate(state, payload.nowMs + computeRetryDelayMs(payload.failure, state.failureCount));
    },
    recordMeshTiles(state, action: PayloadAction<{ version: string; meshCode: string }>) {
      const { version, meshCode } = action.payload;
      const meshCodes = state.meshTiles?.version === version ? state.meshTiles.meshCodes : [];
      state.meshTiles = { version, meshCodes: [...new Set([...meshCodes, meshCode])] };
    },
  },
  extraReducers(builder) {
    builder.addCase(updateDeviceState, (state, { payload }) => {
      // Another connection may succeed at once, so the retry delay no longer applies.
      if (payload.connectionType && state.failure === 'network') state.nextCheckAtMs = 0;
    });
    builder.addCase(updateSettings, (state, { payload }) => {
      if (payload.wifiOnly) state.isCellularAllowed = false;
    });
  },
});

export const {
  setPackStatus,
  requestDownload,
  allowCellularDownload,
  startUpdate,
  setLatestRelease,
  setInstallProgress,
  recordInstallation,
  completeUpdate,
  deferUpdate,
  failUpdate,
  recordMeshTiles,
} = dataPackSlice.actions;
