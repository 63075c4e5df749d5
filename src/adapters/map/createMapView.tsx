import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/types/map';

import { MapUnavailable } from './MapUnavailable';
import { NativeMap } from './NativeMap';

interface MapViewOptions {
  hasGoogleMapsKey: boolean;
  /** Converts a FileService path to a `file://` URI with no trailing slash. */
  getFileUri: (path: string) => string;
}

export function createMapView({
  hasGoogleMapsKey,
  getFileUri,
}: MapViewOptions): ComponentType<MapViewProps> {
  // Android's map component crashes without a key, even though it shows no Google tiles.
  if (Platform.OS === 'android' && !hasGoogleMapsKey) return MapUnavailable;

  return function ConfiguredMap(props: MapViewProps): ReactElement {
    return <NativeMap {...props} getFileUri={getFileUri} />;
  };
}
