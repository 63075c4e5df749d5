import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionService } from '@/services/permission.service';
import type { PermissionKind, PermissionStatus } from '@/types/device';

interface PermissionApi {
  getResponse(): Promise<PermissionResponse>;
  showPrompt(): Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionKind, PermissionApi> = {
  location: {
    getResponse: Location.getForegroundPermissionsAsync,
    showPrompt: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    getResponse: Location.getBackgroundPermissionsAsync,
    showPrompt: Location.requestBackgroundPermissionsAsync,
  },
  camera: {
    getResponse: Camera.getCameraPermissionsAsync,
    showPrompt: Camera.requestCameraPermissionsAsync,
  },
  notifications: {
    getResponse: Notifications.getPermissionsAsync,
    showPrompt: Notifications.requestPermissionsAsync,
  },
};

/**
 * Android reports `denied` while it will still prompt. It also reports `denied` with `granted` when
 * the permission is held but notifications are switched off, which only system settings can undo.
 */
function convertToStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const permissionAdapter: PermissionService = {
  getStatus: async (kind) => convertToStatus(await PERMISSION_APIS[kind].getResponse()),
  requestPermission: async (kind) => convertToStatus(await PERMISSION_APIS[kind].showPrompt()),
  openSystemSettings: () => openSettings(),
};
