import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView from 'react-native-maps';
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
  const [isReady, setIsReady] = useState(false);
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  // MapView's `region` prop is compared by value, so it could not return to the same region twice.
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(convertToNativeRegion(region, viewWidth), moveDurationMs);
  }, [isReady, moveDurationMs, region, viewWidth]);

  return (
    <MapView
      ref={mapRef}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      initialRegion={initialRegion}
      // iOS has no empty map type; there the base tile layer replaces the vendor's map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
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
      onRegionChangeComplete={(nativeRegion) =>
        onRegionChange?.(convertFromNativeRegion(nativeRegion, viewWidth))
      }>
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
