import type { PermissionKind, PermissionStatus } from '@/types/device';

import { setPermissionStatus, updateDeviceState } from '../slices/deviceSlice';
import type { AppThunk } from '../store';

const PERMISSION_KINDS: PermissionKind[] = [
  'location',
  'backgroundLocation',
  'camera',
  'notifications',
];

/** Reads the device's state from the OS. A failed read keeps that field's previous value. */
export function refreshDeviceState(): AppThunk {
  return async (dispatch, _getState, { network, permissions, system }) => {
    await Promise.allSettled([
      network
        .getConnectionType()
        .then((connectionType) => dispatch(updateDeviceState({ connectionType }))),
      system
        .isScreenReaderEnabled()
        .then((isScreenReaderEnabled) => dispatch(updateDeviceState({ isScreenReaderEnabled }))),
      ...PERMISSION_KINDS.map((kind) =>
        permissions
          .getStatus(kind)
          .then((status) => dispatch(setPermissionStatus({ kind, status }))),
      ),
    ]);
    dispatch(updateDeviceState({ isLoaded: true, isForeground: system.isForeground() }));
  };
}

export function requestPermission(kind: PermissionKind): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { permissions }) => {
    const status = await permissions.requestPermission(kind);
    dispatch(setPermissionStatus({ kind, status }));
    return status;
  };
}

/** Shows the OS prompt, or opens system settings when the OS will not prompt again. */
export function enablePermission(kind: PermissionKind): AppThunk {
  return async (dispatch, getState, { permissions }) => {
    if (getState().device.permissions[kind] === 'denied') await permissions.openSystemSettings();
    else await dispatch(requestPermission(kind));
  };
}
