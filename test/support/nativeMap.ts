import { fireEvent, screen } from '@testing-library/react-native';
import MapView, {
  type MapMarkerProps,
  type MapPolygonProps,
  type MapPolylineProps,
  type MapUrlTileProps,
  Marker,
  Polygon,
  Polyline,
  UrlTile,
} from 'react-native-maps';

import { convertToLatLng } from '@/adapters/map/nativeGeometry';
import { NativeMap } from '@/adapters/map/NativeMap';
import type { Coordinate } from '@/types/api';
import type { MapRegion } from '@/types/map';

import { advanceTime } from './advanceTime';

/** The map that was mounted last, which is that of the topmost screen that has one. */
function getTopMap() {
  return screen.UNSAFE_getAllByType(NativeMap).at(-1)!;
}

function listProps<Props>(component: unknown): Props[] {
  return getTopMap()
    .findAllByType(component as never)
    .map(({ props }: { props: unknown }) => props as Props);
}

async function fireMapEvent(eventName: string, nativeEvent: object): Promise<void> {
  fireEvent(getTopMap().findByType(MapView), eventName, { nativeEvent });
  await advanceTime();
}

export const getMapRegion = (): MapRegion => getTopMap().props.region;
export const getMarkers = () => listProps<MapMarkerProps>(Marker);
export const getTileLayers = () => listProps<MapUrlTileProps>(UrlTile);
export const getPolylines = () => listProps<MapPolylineProps>(Polyline);
export const getPolygons = () => listProps<MapPolygonProps>(Polygon);

export function pressMap(point: Coordinate): Promise<void> {
  return fireMapEvent('press', { coordinate: convertToLatLng(point) });
}

export function longPressMap(point: Coordinate): Promise<void> {
  return fireMapEvent('longPress', { coordinate: convertToLatLng(point) });
}

export function pressMarker(labelPattern: RegExp): Promise<void> {
  const marker = getMarkers().find(({ accessibilityLabel = '' }) =>
    labelPattern.test(accessibilityLabel),
  );
  if (!marker) throw new Error(`no marker has a label that matches ${labelPattern}`);
  return fireMapEvent('markerPress', { id: marker.identifier, coordinate: marker.coordinate });
}
