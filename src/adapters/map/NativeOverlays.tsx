import { Fragment, type ReactElement } from 'react';
import { Polygon } from 'react-native-maps';

import type { MapTileLayer, MapViewProps } from '@/types/map';

import { convertToLatLng } from './nativeGeometry';
import { NativePolylines } from './NativePolylines';
import { NativeTileLayer } from './NativeTileLayer';

interface NativeOverlaysProps extends Pick<MapViewProps, 'tileLayers' | 'polygons' | 'polylines'> {
  getFileUri: (path: string) => string;
}

function createStackKey(layers: MapTileLayer[]): string {
  return layers.map(({ directoryPath, revision = 0 }) => `${directoryPath}@${revision}`).join();
}

/**
 * Android stacks overlays by `zIndex`, with polygons fixed at 0. iOS stacks them in insertion order,
 * so each key names every tile layer below it: a change remounts everything above that layer.
 */
export function NativeOverlays({
  tileLayers,
  polygons,
  polylines,
  getFileUri,
}: NativeOverlaysProps): ReactElement {
  return (
    <>
      {tileLayers.map((layer, index) => (
        <NativeTileLayer
          key={createStackKey(tileLayers.slice(0, index + 1))}
          layer={layer}
          directoryUri={getFileUri(layer.directoryPath)}
          zIndex={index - tileLayers.length}
        />
      ))}
      <Fragment key={createStackKey(tileLayers)}>
        {polygons.map((polygon) => (
          <Polygon
            key={polygon.id}
            coordinates={polygon.outerRing.map(convertToLatLng)}
            holes={polygon.holes?.map((ring) => ring.map(convertToLatLng))}
            strokeColor={polygon.strokeColor}
            strokeWidth={polygon.strokeWidth}
            fillColor={polygon.fillColor}
          />
        ))}
        <NativePolylines polylines={polylines} />
      </Fragment>
    </>
  );
}
