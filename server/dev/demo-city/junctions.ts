import {
  findCrossingFraction,
  getConsecutivePairs,
  getPlanarDistance,
  interpolatePoint,
  type Point,
} from '../../src/routing/planarGeometry.js';
import { getSegmentBounds, indexSegments } from '../../src/routing/segmentIndex.js';
import type { MapWay } from './osmDocument.js';

/** Gives crossing ways a common point, which is how OpenStreetMap represents a junction. */
export function insertJunctions(ways: MapWay[]): MapWay[] {
  const segmentsByWay = ways.map((way) =>
    getConsecutivePairs(way.points).map(([start, end]) => ({
      start,
      end,
      junctions: [] as Point[],
    })),
  );
  const segments = segmentsByWay.flat();
  const index = indexSegments(segments.length, (segmentIndex) => [
    segments[segmentIndex]!.start,
    segments[segmentIndex]!.end,
  ]);

  segments.forEach(({ start, end, junctions }, segmentIndex) => {
    for (const otherIndex of index.search(...getSegmentBounds(start, end))) {
      if (otherIndex <= segmentIndex) continue;
      const other = segments[otherIndex]!;
      const fraction = findCrossingFraction(start, end, other.start, other.end);
      if (fraction === null) continue;
      const junction = interpolatePoint(start, end, fraction);
      junctions.push(junction);
      other.junctions.push(junction);
    }
  });

  return ways.map(({ tags, points }, wayIndex) => ({
    tags,
    points: [
      points[0]!,
      ...segmentsByWay[wayIndex]!.flatMap(({ start, end, junctions }) => [
        ...junctions.sort(
          (first, second) => getPlanarDistance(start, first) - getPlanarDistance(start, second),
        ),
        end,
      ]),
    ],
  }));
}
