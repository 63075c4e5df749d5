import type { Coordinate } from './api';

export interface MapRegion {
  center: Coordinate;
  /** Web Mercator zoom, possibly fractional: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapTileLayer {
  id: string;
  /** A `base` tile is `{z}/{x}/{y}`; an `overlay` tile is a transparent `{z}/{x}/{y}.png`. */
  kind: 'base' | 'overlay';
  /** A FileService path. */
  directoryPath: string;
  /** From 0 to 1. */
  opacity: number;
  /** Changes when files were added to `directoryPath`, so that the view reads it again. */
  revision?: number;
}

/** An image centred on its coordinate. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** A bundled, square PNG asset. */
  image: number;
  /** The width and height of `image` in points. */
  size: number;
  zIndex: number;
  accessibilityLabel: string;
}

export interface MapPolyline {
  id: string;
  path: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapPolygon {
  id: string;
  outerRing: Coordinate[];
  holes?: Coordinate[][];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

/** The injected map only draws. Each list is in drawing order, bottom first. */
export interface MapViewProps {
  /** The view moves here whenever it receives a new object; the user may pan away in between. */
  region: MapRegion;
  tileLayers: MapTileLayer[];
  markers: MapMarker[];
  polylines: MapPolyline[];
  polygons: MapPolygon[];
  isInteractive: boolean;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called when a movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}
