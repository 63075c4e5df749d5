import type { LatLng, Region } from 'react-native-maps';

import { WORLD_SIZE } from '@/domain/map/projection';
import type { Coordinate } from '@/types/api';
import type { MapRegion } from '@/types/map';

/** Both platforms fit a region inside the view, so a thin one leaves the zoom to its width. */
const REGION_ASPECT_RATIO = 100;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Apple Maps has no zoom level, so the zoom is expressed as the longitude span of `viewWidth`. */
export function convertToNativeRegion({ center, zoom }: MapRegion, viewWidth: number): Region {
  const longitudeDelta = (360 * viewWidth) / (WORLD_SIZE * 2 ** zoom);
  return {
    ...convertToLatLng(center),
    longitudeDelta,
    latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO,
  };
}

export function convertFromNativeRegion(region: Region, viewWidth: number): MapRegion {
  return {
    center: convertFromLatLng(region),
    zoom: Math.log2((360 * viewWidth) / (WORLD_SIZE * region.longitudeDelta)),
  };
}
