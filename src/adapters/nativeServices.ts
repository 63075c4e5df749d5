import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { PlatformServices } from '@/services/platformServices';

import { backgroundAdapter } from './background.adapter';
import { feedbackAdapter } from './feedback.adapter';
import { fileAdapter, getFileUri } from './file.adapter';
import { linkAdapter } from './link.adapter';
import { locationAdapter } from './location.adapter';
import { createMapView } from './map/createMapView';
import { NativeCamera } from './NativeCamera';
import { networkAdapter } from './network.adapter';
import { createNotificationAdapter } from './notification.adapter';
import { permissionAdapter } from './permission.adapter';
import { sensorAdapter } from './sensor.adapter';
import { shareAdapter } from './share.adapter';
import { systemAdapter } from './system.adapter';

export function createNativeServices(): PlatformServices {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    background: backgroundAdapter,
    feedback: feedbackAdapter,
    files: fileAdapter,
    links: linkAdapter,
    location: locationAdapter,
    network: networkAdapter,
    notifications: createNotificationAdapter(),
    permissions: permissionAdapter,
    sensors: sensorAdapter,
    share: shareAdapter,
    storage: AsyncStorage,
    system: systemAdapter,
    CameraView: NativeCamera,
    MapView: createMapView({ hasGoogleMapsKey, getFileUri }),
  };
}
