import { FillRule, getBoundsPathsD, simplifyPathsD, unionD } from 'clipper2-ts';
import { contours } from 'd3-contour';

import { getConsecutivePairs, type Point } from '../../src/routing/planarGeometry.js';
import {
  findNearestSegment,
  indexSegments,
  type SegmentGetter,
} from '../../src/routing/segmentIndex.js';
import type { Line, Region } from './shapes.js';

/** A quantity that has a value at every point, such as elevation or flood depth. */
export type Field = (point: Point) => number;

const SIMPLIFICATION_TOLERANCE_M = 0.8;

/** 1 at distance 0, 0.37 at `radiusM`, and close to 0 beyond twice that. */
export function getFalloff(distanceM: number, radiusM: number): number {
  return Math.exp(-((distanceM / radiusM) ** 2));
}

export function createDistanceField(lines: Line[]): Field {
  const segments = lines.flatMap((line) => getConsecutivePairs(line));
  const getSegment: SegmentGetter = (segmentIndex) => segments[segmentIndex]!;
  const index = indexSegments(segments.length, getSegment);
  return (point) => findNearestSegment(index, getSegment, point).distanceM;
}

interface Grid {
  origin: Point;
  columnCount: number;
  rowCount: number;
  values: number[];
}

function sampleField(field: Field, extent: Region, cellSizeM: number): Grid {
  const { left, top, right, bottom } = getBoundsPathsD(extent);
  const columnCount = Math.ceil((right - left) / cellSizeM) + 1;
  const rowCount = Math.ceil((bottom - top) / cellSizeM) + 1;
  const values = Array.from({ length: columnCount * rowCount }, (_, index) =>
    field({
      x: left + (index % columnCount) * cellSizeM,
      y: top + Math.floor(index / columnCount) * cellSizeM,
    }),
  );
  return { origin: { x: left, y: top }, columnCount, rowCount, values };
}

/** Replaces a slow field with bilinear interpolation of its samples over `extent`. */
export function cacheField(field: Field, extent: Region, cellSizeM: number): Field {
  const { origin, columnCount, rowCount, values } = sampleField(field, extent, cellSizeM);
  return (point) => {
    const column = Math.min(Math.max((point.x - origin.x) / cellSizeM, 0), columnCount - 1.001);
    const row = Math.min(Math.max((point.y - origin.y) / cellSizeM, 0), rowCount - 1.001);
    const index = Math.floor(row) * columnCount + Math.floor(column);
    const interpolateRow = (start: number): number =>
      values[start]! + (values[start + 1]! - values[start]!) * (column % 1);
    return (
      interpolateRow(index) * (1 - (row % 1)) + interpolateRow(index + columnCount) * (row % 1)
    );
  };
}

/** Returns, per threshold, the region within the bounds of `extent` where `field` reaches it. */
export function traceRegions(
  field: Field,
  thresholds: number[],
  extent: Region,
  cellSizeM: number,
): Region[] {
  const { origin, columnCount, rowCount, values } = sampleField(field, extent, cellSizeM);
  const generator = contours().size([columnCount, rowCount]);
  return thresholds.map((threshold) => {
    // d3-contour puts sample (0, 0) at position (0.5, 0.5).
    const rings = generator
      .contour(values, threshold)
      .coordinates.flat()
      .map((ring) =>
        ring.map(([column, row]) => ({
          x: origin.x + (column! - 0.5) * cellSizeM,
          y: origin.y + (row! - 0.5) * cellSizeM,
        })),
      );
    return simplifyPathsD(unionD(rings, FillRule.EvenOdd), SIMPLIFICATION_TOLERANCE_M);
  });
}
