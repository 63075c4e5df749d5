import type { Feature, GeoJsonProperties, Position } from 'geojson';

import { createLocalProjection, type Point } from '../../src/routing/planarGeometry.js';
import { CITY_HALL } from './layout.js';
import { closeRing, type Line, type Region, splitRegion } from './shapes.js';

export const DEMO_PROJECTION = createLocalProjection(CITY_HALL);

export function createPolygonFeatures(
  region: Region,
  properties: GeoJsonProperties = {},
): Feature[] {
  return splitRegion(region).map((polygon) => ({
    type: 'Feature',
    properties,
    geometry: {
      type: 'Polygon',
      coordinates: polygon.map((ring) => closeRing(ring).map(getPosition)),
    },
  }));
}

export function createLineFeature(line: Line, properties: GeoJsonProperties): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: line.map(getPosition) },
  };
}

export function formatGeoJsonDocument(features: Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function getPosition(point: Point): Position {
  const { lat, lon } = DEMO_PROJECTION.unprojectPoint(point);
  return [lon, lat];
}
