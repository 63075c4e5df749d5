import Flatbush from 'flatbush';

import type { HazardFlags } from './hazardWeights.js';
import type { HazardZones } from './hazardZones.js';
import {
  findCrossingFraction,
  getConsecutivePairs,
  getPlanarDistance,
  interpolatePoint,
  type Point,
} from './planarGeometry.js';
import { getSegmentBounds } from './segmentIndex.js';

/** Rounding leaves gaps and overlaps below this length where two zones share a border. */
const MIN_SPAN_LENGTH_M = 0.05;

/** A part of a segment with constant hazards. It starts where the previous span ends, or at 0. */
export interface HazardSpan {
  endFraction: number;
  flags: HazardFlags;
}

/** Splits a segment wherever its hazards change. The last span ends at 1. */
export type SpanFinder = (start: Point, end: Point) => HazardSpan[];

export function createSpanFinder(zones: HazardZones | null): SpanFinder {
  if (!zones) return () => [{ endFraction: 1, flags: 0 }];

  const { vertexX, vertexY, chunkFirstVertices, chunkLastVertices, chunkZones, zoneFlags } = zones;
  const chunkIndex = Flatbush.from(zones.chunkIndexData);
  const zoneIndex = Flatbush.from(zones.zoneIndexData);
  const getVertex = (vertex: number): Point => ({ x: vertexX[vertex]!, y: vertexY[vertex]! });

  function findBorderFractions(start: Point, end: Point): number[] {
    const fractions: number[] = [];
    for (const chunk of chunkIndex.search(...getSegmentBounds(start, end))) {
      for (let vertex = chunkFirstVertices[chunk]!; vertex < chunkLastVertices[chunk]!; vertex++) {
        const fraction = findCrossingFraction(start, end, getVertex(vertex), getVertex(vertex + 1));
        if (fraction !== null) fractions.push(fraction);
      }
    }
    return fractions.sort((first, second) => first - second);
  }

  function countSidesEastOf({ x, y }: Point, chunk: number): number {
    let count = 0;
    for (let vertex = chunkFirstVertices[chunk]!; vertex < chunkLastVertices[chunk]!; vertex++) {
      const start = getVertex(vertex);
      const end = getVertex(vertex + 1);
      const isOnOneSide = (start.y > y && end.y > y) || (start.y <= y && end.y <= y);
      if (!isOnOneSide && interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x > x)
        count++;
    }
    return count;
  }

  /** Ray casting: a point is in a zone when an odd number of the zone's sides lie due east of it. */
  function getFlagsAt(point: Point): HazardFlags {
    const sideCounts = new Map<number, number>();
    let rayEndX = point.x;
    zoneIndex.search(point.x, point.y, point.x, point.y, (zone, _minX, _minY, maxX) => {
      sideCounts.set(zone, 0);
      rayEndX = Math.max(rayEndX, maxX);
    });
    for (const chunk of chunkIndex.search(point.x, point.y, rayEndX, point.y)) {
      const zone = chunkZones[chunk]!;
      const sideCount = sideCounts.get(zone);
      if (sideCount !== undefined) sideCounts.set(zone, sideCount + countSidesEastOf(point, chunk));
    }
    let flags = 0;
    for (const [zone, sideCount] of sideCounts) {
      if (sideCount % 2 === 1) flags |= zoneFlags[zone]!;
    }
    return flags;
  }

  return (start, end) => {
    const minFraction = MIN_SPAN_LENGTH_M / getPlanarDistance(start, end);
    const cuts = [0];
    for (const fraction of findBorderFractions(start, end)) {
      if (fraction - cuts.at(-1)! > minFraction && 1 - fraction > minFraction) cuts.push(fraction);
    }
    return getConsecutivePairs([...cuts, 1])
      .map(([startFraction, endFraction]) => ({
        endFraction,
        flags: getFlagsAt(interpolatePoint(start, end, (startFraction + endFraction) / 2)),
      }))
      .filter((span, index, spans) => span.flags !== spans[index + 1]?.flags);
  };
}
