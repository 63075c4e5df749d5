import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionType, PermissionKind, PermissionStatus } from '@/types/device';

interface DeviceState {
  /** False until the connection and the permissions have been read from the OS. */
  isLoaded: boolean;
  /** While true, no screen or sync hook is mounted and no thunk may start a request. */
  isDeletingData: boolean;
  connectionType: ConnectionType;
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
  permissions: Record<PermissionKind, PermissionStatus>;
}

const initialState: DeviceState = {
  isLoaded: false,
  isDeletingData: false,
  // If the OS cannot report the connection, requests are still tried and treated as metered.
  connectionType: 'cellular',
  isForeground: false,
  isScreenReaderEnabled: false,
  permissions: {
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDeviceState(state, action: PayloadAction<Partial<Omit<DeviceState, 'permissions'>>>) {
      Object.assign(state, action.payload);
    },
    setPermissionStatus(
      state,
      action: PayloadAction<{ kind: PermissionKind; status: PermissionStatus }>,
    ) {
      state.permissions[action.payload.kind] = action.payload.status;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.connectionType !== 'none',
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { updateDeviceState, setPermissionStatus } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
