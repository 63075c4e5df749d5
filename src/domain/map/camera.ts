import { MAX_TILE_ZOOM, MIN_MAP_ZOOM } from '@/constants/mapZoom';
import type { BoundingBox, Coordinate } from '@/types/api';
import type { MapRegion } from '@/types/map';

import { projectCoordinate, unprojectPoint } from './projection';

/** Shows about ten minutes' walk in each direction on a phone. */
export const NEIGHBOURHOOD_ZOOM = 15;
/** Shows buildings and street names. */
export const STREET_ZOOM = 16;

/** Keeps a pin on the edge of the fitted bounds whole. */
const FIT_PADDING = 40;
/** A map view reports the region that it was given with some rounding. */
const CENTER_TOLERANCE = 8;
const ZOOM_TOLERANCE = 0.1;

/** What the uncovered part of the map should show. */
export type MapCamera = MapRegion | { bounds: BoundingBox };

export interface ViewSize {
  width: number;
  height: number;
}

/** The heights, in points, of whatever covers the top and the bottom of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
  /** The width of controls in the bottom right corner. It moves the captions, not the camera. */
  right?: number;
}

/** `points` must not be empty. */
export function computeBounds(points: Coordinate[]): BoundingBox {
  return points.reduce(
    (bounds, { lat, lon }) => ({
      west: Math.min(bounds.west, lon),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lon),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

function computeFitZoom(viewLength: number, lengthAtZoomZero: number): number {
  const paddedLength = Math.max(viewLength - 2 * FIT_PADDING, FIT_PADDING);
  return Math.log2(paddedLength / lengthAtZoomZero);
}

/** A map view scales the tiles of the nearest whole zoom, so this avoids enlarging their labels. */
function avoidTileEnlargement(zoom: number): number {
  return Math.min(zoom, Math.round(zoom));
}

function fitBounds({ west, south, east, north }: BoundingBox, size: ViewSize): MapRegion {
  const topLeft = projectCoordinate({ lat: north, lon: west }, 0);
  const bottomRight = projectCoordinate({ lat: south, lon: east }, 0);
  const zoom = Math.min(
    computeFitZoom(size.width, bottomRight.x - topLeft.x),
    computeFitZoom(size.height, bottomRight.y - topLeft.y),
    MAX_TILE_ZOOM,
  );
  const middle = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return {
    center: unprojectPoint(middle, 0),
    zoom: Math.max(avoidTileEnlargement(zoom), MIN_MAP_ZOOM),
  };
}

/** Only fitted bounds reach the captions, which lie in a bottom corner. */
export function computeCameraInsets(
  camera: MapCamera,
  { top, bottom }: MapInsets,
  captionHeight: number,
): MapInsets {
  return { top, bottom: 'bounds' in camera ? bottom + captionHeight : bottom };
}

/** The region of the whole view that centres `camera` between the `insets`. */
export function computeRegion(camera: MapCamera, size: ViewSize, insets: MapInsets): MapRegion {
  const uncoveredSize = { width: size.width, height: size.height - insets.top - insets.bottom };
  const { center, zoom } = 'bounds' in camera ? fitBounds(camera.bounds, uncoveredSize) : camera;
  const { x, y } = projectCoordinate(center, zoom);
  return { center: unprojectPoint({ x, y: y + (insets.bottom - insets.top) / 2 }, zoom), zoom };
}

/** The point midway between the `insets`. The centre of the whole view can be behind a sheet. */
export function computeUncoveredCenter({ center, zoom }: MapRegion, insets: MapInsets): Coordinate {
  const { x, y } = projectCoordinate(center, zoom);
  return unprojectPoint({ x, y: y - (insets.bottom - insets.top) / 2 }, zoom);
}

export function computeRegionBounds(
  { center, zoom }: MapRegion,
  { width, height }: ViewSize,
): BoundingBox {
  const { x, y } = projectCoordinate(center, zoom);
  return computeBounds([
    unprojectPoint({ x: x - width / 2, y: y - height / 2 }, zoom),
    unprojectPoint({ x: x + width / 2, y: y + height / 2 }, zoom),
  ]);
}

export function isSameRegion(a: MapRegion, b: MapRegion): boolean {
  const centerA = projectCoordinate(a.center, a.zoom);
  const centerB = projectCoordinate(b.center, a.zoom);
  return (
    Math.abs(a.zoom - b.zoom) <= ZOOM_TOLERANCE &&
    Math.hypot(centerA.x - centerB.x, centerA.y - centerB.y) <= CENTER_TOLERANCE
  );
}
