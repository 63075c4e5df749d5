import { memo, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/map';

import { convertToLatLng } from './nativeGeometry';

// Android positions the image with `anchor`, and iOS with `centerOffset`.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const NO_OFFSET = { x: 0, y: 0 };

interface NativeMarkerProps {
  marker: MapMarker;
}

export const NativeMarker = memo(function NativeMarker({
  marker,
}: NativeMarkerProps): ReactElement {
  return (
    <Marker
      identifier={marker.id}
      coordinate={convertToLatLng(marker.coordinate)}
      image={marker.image}
      anchor={CENTER_ANCHOR}
      centerOffset={NO_OFFSET}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      accessibilityLabel={marker.accessibilityLabel}
    />
  );
});
