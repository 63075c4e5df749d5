import { type VectorTileFeature, VectorTileLayer } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PbfReader } from 'pbf';

import { MAX_TILE_ZOOM } from '@/constants/mapZoom';
import { projectCoordinate, WORLD_SIZE } from '@/domain/map/projection';
import type { Coordinate, ManifestLayer } from '@/types/api';
import type { HazardZone } from '@/types/hazards';

const LAYER_FIELD_NUMBER = 3;

/** A zoom 16 tile, and a position in it as fractions of its width and height. */
export interface TilePosition {
  x: number;
  y: number;
  offsetX: number;
  offsetY: number;
}

export function computeTilePosition(point: Coordinate): TilePosition {
  const worldPoint = projectCoordinate(point, MAX_TILE_ZOOM);
  const column = worldPoint.x / WORLD_SIZE;
  const row = worldPoint.y / WORLD_SIZE;
  return { x: Math.floor(column), y: Math.floor(row), offsetX: column % 1, offsetY: row % 1 };
}

/**
 * Returns the layers by name. The library's VectorTile class omits layers that have no features,
 * which would make a layer lost to truncation look like one with no zones.
 */
export function decodeTileLayers(bytes: Uint8Array): Map<string, VectorTileLayer> {
  const reader = new PbfReader(bytes);
  return reader.readFields((fieldNumber, layers) => {
    if (fieldNumber !== LAYER_FIELD_NUMBER) return;
    const endOffset = reader.readVarint() + reader.pos;
    if (endOffset > bytes.length) {
      throw new Error(`vector tile has ${bytes.length} bytes, but a layer ends at ${endOffset}`);
    }
    const layer = new VectorTileLayer(reader, endOffset);
    layers.set(layer.name, layer);
  }, new Map<string, VectorTileLayer>());
}

function containsPosition(feature: VectorTileFeature, position: TilePosition): boolean {
  const x = position.offsetX * feature.extent;
  const y = position.offsetY * feature.extent;
  // `bbox` allocates no vertices, so it rejects most features faster than `loadGeometry` would.
  const [minX, minY, maxX, maxY] = feature.bbox() as [number, number, number, number];
  if (x < minX || x > maxX || y < minY || y > maxY) return false;

  // The even-odd rule gives the same result without sorting the rings into shells and holes.
  const rings = feature.loadGeometry().map((ring) => ring.map((vertex) => [vertex.x, vertex.y]));
  return booleanPointInPolygon([x, y], { type: 'Polygon', coordinates: rings });
}

/** The classes of the highest level at `position`, or null when no feature contains it. */
export function findZoneInTile(
  tileLayer: VectorTileLayer,
  { id: layerId, legend }: ManifestLayer,
  position: TilePosition,
): HazardZone | null {
  const legendValues = new Set<unknown>(legend.map((entry) => entry.value));
  const levelsByValue = new Map<unknown, number>();
  let highestLevel = -1;

  // Features are stored in ascending level order, so a reverse scan skips the most geometry.
  for (let index = tileLayer.length - 1; index >= 0; index -= 1) {
    const feature = tileLayer.feature(index);
    const { value, level } = feature.properties;
    if (typeof level !== 'number' || !legendValues.has(value)) {
      throw new Error(`layer ${layerId} has a feature with value ${value} and level ${level}`);
    }
    if (level >= highestLevel && !levelsByValue.has(value) && containsPosition(feature, position)) {
      levelsByValue.set(value, level);
      highestLevel = level;
    }
  }

  const classes = legend.filter(({ value }) => levelsByValue.get(value) === highestLevel);
  return classes.length > 0 ? { status: 'inZone', layerId, classes, level: highestLevel } : null;
}
