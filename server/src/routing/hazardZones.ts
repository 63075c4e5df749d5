import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import type { HazardLayer } from '../hazards/hazardLayer.js';
import { getZoneFlag, type HazardFlags } from './hazardWeights.js';
import type { LocalProjection } from './planarGeometry.js';

/** Indexing runs of sides, not single sides, keeps the index small for millions of vertices. */
const SIDES_PER_CHUNK = 16;

/** The flood and sediment polygons, in projected metres. A chunk is a run of one ring's vertices. */
export interface HazardZones {
  vertexX: Float32Array;
  vertexY: Float32Array;
  chunkFirstVertices: Uint32Array;
  chunkLastVertices: Uint32Array;
  chunkZones: Uint32Array;
  zoneFlags: Uint8Array;
  /** Serialized Flatbush indexes of the chunks' and the zones' bounding boxes. */
  chunkIndexData: ArrayBufferLike;
  zoneIndexData: ArrayBufferLike;
}

interface VertexRange {
  first: number;
  last: number;
}

export interface Zone {
  flag: HazardFlags;
  rings: Position[][];
}

/** Lists the zones that affect routes. */
export function listZones(layers: HazardLayer[]): Zone[] {
  return layers.flatMap((layer) =>
    layer.features.flatMap(({ geometry, properties }) => {
      const flag = getZoneFlag(layer.id, properties.level);
      return flag !== 0 && geometry.type === 'Polygon' ? { flag, rings: geometry.coordinates } : [];
    }),
  );
}

/** Returns null when `zones` is empty. */
export function createHazardZones(zones: Zone[], projection: LocalProjection): HazardZones | null {
  if (zones.length === 0) return null;

  const vertexCount = zones
    .flatMap((zone) => zone.rings)
    .reduce((sum, ring) => sum + ring.length, 0);
  const vertexX = new Float32Array(vertexCount);
  const vertexY = new Float32Array(vertexCount);
  const chunks: (VertexRange & { zone: number })[] = [];
  const zoneRanges: VertexRange[] = [];
  let nextVertex = 0;
  for (const [zone, { rings }] of zones.entries()) {
    const zoneStart = nextVertex;
    for (const ring of rings) {
      const ringEnd = nextVertex + ring.length - 1;
      for (let first = nextVertex; first < ringEnd; first += SIDES_PER_CHUNK) {
        chunks.push({ first, last: Math.min(first + SIDES_PER_CHUNK, ringEnd), zone });
      }
      for (const position of ring) {
        const { x, y } = projection.projectPosition(position);
        vertexX[nextVertex] = x;
        vertexY[nextVertex++] = y;
      }
    }
    zoneRanges.push({ first: zoneStart, last: nextVertex - 1 });
  }

  return {
    vertexX,
    vertexY,
    chunkFirstVertices: Uint32Array.from(chunks, (chunk) => chunk.first),
    chunkLastVertices: Uint32Array.from(chunks, (chunk) => chunk.last),
    chunkZones: Uint32Array.from(chunks, (chunk) => chunk.zone),
    zoneFlags: Uint8Array.from(zones, (zone) => zone.flag),
    chunkIndexData: indexVertexRanges(chunks, vertexX, vertexY),
    zoneIndexData: indexVertexRanges(zoneRanges, vertexX, vertexY),
  };
}

function indexVertexRanges(
  ranges: VertexRange[],
  vertexX: Float32Array,
  vertexY: Float32Array,
): ArrayBufferLike {
  const index = new Flatbush(ranges.length, undefined, Float32Array);
  for (const range of ranges) {
    const [minX, maxX] = getExtent(vertexX, range);
    const [minY, maxY] = getExtent(vertexY, range);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return index.data;
}

function getExtent(values: Float32Array, { first, last }: VertexRange): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (let index = first; index <= last; index++) {
    min = Math.min(min, values[index]!);
    max = Math.max(max, values[index]!);
  }
  return [min, max];
}
