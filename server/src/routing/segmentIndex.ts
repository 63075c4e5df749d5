import Flatbush from 'flatbush';

import {
  findNearestFraction,
  getPlanarDistance,
  interpolatePoint,
  type Point,
} from './planarGeometry.js';

export type SegmentGetter = (segmentIndex: number) => [start: Point, end: Point];

export interface NearestSegment {
  segmentIndex: number;
  /** The nearest point on the segment, and its fraction (0 to 1) of the way from start to end. */
  point: Point;
  fraction: number;
  distanceM: number;
}

export function getSegmentBounds(
  start: Point,
  end: Point,
): [minX: number, minY: number, maxX: number, maxY: number] {
  return [
    Math.min(start.x, end.x),
    Math.min(start.y, end.y),
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
  ];
}

/** `segmentCount` must be at least 1. */
export function indexSegments(segmentCount: number, getSegment: SegmentGetter): Flatbush {
  const index = new Flatbush(segmentCount);
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    index.add(...getSegmentBounds(...getSegment(segmentIndex)));
  }
  index.finish();
  return index;
}

export function findNearestSegment(
  index: Flatbush,
  getSegment: SegmentGetter,
  target: Point,
): NearestSegment {
  function measureSegment(segmentIndex: number): NearestSegment {
    const [start, end] = getSegment(segmentIndex);
    const fraction = findNearestFraction(start, end, target);
    const point = interpolatePoint(start, end, fraction);
    return { segmentIndex, point, fraction, distanceM: getPlanarDistance(target, point) };
  }

  // The nearest bounding box need not hold the nearest segment, but it limits the search radius.
  const { x, y } = target;
  let nearest = measureSegment(index.neighbors(x, y, 1)[0]!);
  for (const segmentIndex of index.neighbors(x, y, Infinity, nearest.distanceM)) {
    const candidate = measureSegment(segmentIndex);
    if (candidate.distanceM < nearest.distanceM) nearest = candidate;
  }
  return nearest;
}
