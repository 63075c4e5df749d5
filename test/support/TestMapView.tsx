import { screen } from '@testing-library/react-native';
import { type ReactElement, useEffect, useId } from 'react';
import { Dimensions, View } from 'react-native';
import MapView from 'react-native-maps';

import { createMapView } from '@/adapters/map/createMapView';
import type { MapViewProps } from '@/types/map';

const NativeMapView = createMapView({
  hasGoogleMapsKey: true,
  getFileUri: (path) => `file:///documents/${path}`,
});

// The native view moves, and then reports its new region.
MapView.prototype.animateToRegion = function animateToRegion(region) {
  this.props.onRegionChangeComplete?.(region, { isGesture: false });
};

/** The real native adapter, with the events that the OS sends after mounting it. */
export function TestMapView(props: MapViewProps): ReactElement {
  const nativeID = useId();

  useEffect(() => {
    const { width, height } = Dimensions.get('window');
    const container = screen.UNSAFE_root.findByProps({ nativeID });
    const nativeMap = container.findByType('RNMapsMapView' as never);
    const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width, height } } };
    let parent = container.parent;
    while (parent && typeof parent.type !== 'string') parent = parent.parent;

    parent?.props.onLayout?.(layoutEvent);
    nativeMap.props.onMapReady();
  }, [nativeID]);

  return (
    <View nativeID={nativeID}>
      <NativeMapView {...props} />
    </View>
  );
}
