import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/mapZoom';
import type { MapViewProps } from '@/types/map';

import {
  convertFromLatLng,
  convertFromNativeRegion,
  convertToNativeRegion,
} from './nativeGeometry';
import { NativeMarker } from './NativeMarker';
import { NativeOverlays } from './NativeOverlays';

const MOVE_DURATION_MS = 300;

/** On iOS the library measures zoom in tiles of 512 points instead of 256. */
const NATIVE_ZOOM_OFFSET = Platform.OS === 'ios' ? -1 : 0;

interface NativeMapProps extends MapViewProps {
  getFileUri: (path: string) => string;
}

export function NativeMap({
  region,
  markers,
  isInteractive,
  onPress,
  onLongPress,
  onMarkerPress,
  onRegionChange,
  ...overlayProps
}: NativeMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [viewWidth, setViewWidth] = useState(useWindowDimensions().width);
  const [initialRegion] = useState(() => convertToNativeRegion(region, viewWidth));
  const latestRegionRef = useRef(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  // MapView's `region` prop is compared by value, so it could not return to the same region twice.
  useEffect(() => {
    if (!isReady) return;
    latestRegionRef.current = convertToNativeRegion(region, viewWidth);
    mapRef.current?.animateToRegion(latestRegionRef.current, moveDurationMs);
  }, [isReady, moveDurationMs, region, viewWidth]);

  function handleMapReady(): void {
    // Android recreates the map of a screen that was covered, without the moves made meanwhile.
    if (isReady) mapRef.current?.animateToRegion(latestRegionRef.current, 0);
    setIsReady(true);
  }

  function handleRegionChange(nativeRegion: Region): void {
    latestRegionRef.current = nativeRegion;
    onRegionChange?.(convertFromNativeRegion(nativeRegion, viewWidth));
  }

  return (
    <MapView
      ref={mapRef}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      initialRegion={initialRegion}
      // iOS has no empty map type; there the base tile layer replaces the vendor's map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={MIN_MAP_ZOOM + NATIVE_ZOOM_OFFSET}
      maxZoomLevel={MAX_MAP_ZOOM + NATIVE_ZOOM_OFFSET}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setViewWidth(layout.width);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(convertFromLatLng(nativeEvent.coordinate));
        }
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onRegionChangeComplete={handleRegionChange}>
      <NativeOverlays {...overlayProps} />
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
