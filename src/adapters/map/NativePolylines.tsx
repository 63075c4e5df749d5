import { Fragment, memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapPolyline } from '@/types/map';

import { convertToLatLng } from './nativeGeometry';

interface NativePolylinesProps {
  polylines: MapPolyline[];
}

/** Round dots one line width apart. Android measures the gap in pixels, and iOS in points. */
function createDashPattern(lineWidth: number): number[] {
  return [1, Platform.OS === 'android' ? lineWidth * PixelRatio.get() : lineWidth * 2];
}

export const NativePolylines = memo(function NativePolylines({
  polylines,
}: NativePolylinesProps): ReactElement {
  // iOS moves an updated line to the top, so all lines are remounted when one changes.
  return (
    <Fragment key={JSON.stringify(polylines)}>
      {polylines.map((polyline, index) => (
        <Polyline
          key={polyline.id}
          coordinates={polyline.path.map(convertToLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineCap="round"
          lineJoin="round"
          lineDashPattern={polyline.isDashed ? createDashPattern(polyline.width) : undefined}
          zIndex={index + 1}
        />
      ))}
    </Fragment>
  );
});
