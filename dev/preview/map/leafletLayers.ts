import { Asset } from 'expo-asset';
import * as Leaflet from 'leaflet';

import type { Coordinate } from '@/types/api';
import type { MapMarker, MapPolygon, MapPolyline } from '@/types/map';

/** Leaflet adds a marker's pixel row to its z-index, so each step must exceed the map's height. */
const MARKER_Z_INDEX_STEP = 10_000;

export function convertToLatLng({ lat, lon }: Coordinate): Leaflet.LatLngLiteral {
  return { lat, lng: lon };
}

export function convertFromLatLng({ lat, lng }: Leaflet.LatLng): Coordinate {
  return { lat, lon: lng };
}

export function createMarkerLayer(marker: MapMarker, onPress: () => void): Leaflet.Layer {
  const iconUrl = Asset.fromModule(marker.image).uri;
  return Leaflet.marker(convertToLatLng(marker.coordinate), {
    icon: Leaflet.icon({ iconUrl, iconSize: [marker.size, marker.size] }),
    alt: marker.accessibilityLabel,
    zIndexOffset: marker.zIndex * MARKER_Z_INDEX_STEP,
    autoPanOnFocus: false,
  }).on('click', onPress);
}

export function createPolylineLayer({ path, color, width, isDashed }: MapPolyline): Leaflet.Layer {
  return Leaflet.polyline(path.map(convertToLatLng), {
    color,
    weight: width,
    dashArray: isDashed ? [1, width * 2] : undefined,
    interactive: false,
  });
}

export function createPolygonLayer(polygon: MapPolygon): Leaflet.Layer {
  const rings = [polygon.outerRing, ...(polygon.holes ?? [])];
  return Leaflet.polygon(
    rings.map((ring) => ring.map(convertToLatLng)),
    {
      color: polygon.strokeColor,
      weight: polygon.strokeWidth,
      fillColor: polygon.fillColor,
      fillOpacity: 1,
      interactive: false,
    },
  );
}
