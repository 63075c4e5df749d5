import {
  booleanOpDWithPolyTree,
  ClipperD,
  ClipType,
  differenceD,
  EndType,
  FillRule,
  inflatePathsD,
  intersectD,
  JoinType,
  pointInPolygonD,
  PointInPolygonResult,
  type PolyPathD,
  PolyTreeD,
} from 'clipper2-ts';

import {
  getConsecutivePairs,
  interpolatePoint,
  type Point,
} from '../../src/routing/planarGeometry.js';

export type Line = Point[];

/** Outer rings (counterclockwise) and holes (clockwise). A ring does not repeat its first point. */
export type Region = Point[][];

const MITER_LIMIT = 2;
const DECIMAL_COUNT = 2;
const SMOOTHING_PASS_COUNT = 4;

export function subtractRegion(region: Region, removed: Region): Region {
  return differenceD(region, removed, FillRule.NonZero);
}

export function intersectRegions(region: Region, other: Region): Region {
  return intersectD(region, other, FillRule.NonZero);
}

/** A negative `distanceM` shrinks the region. */
export function bufferRegion(region: Region, distanceM: number): Region {
  return inflatePathsD(
    region,
    distanceM,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMAL_COUNT,
  );
}

export function bufferLines(lines: Line[], distanceM: number): Region {
  return inflatePathsD(
    lines,
    distanceM,
    JoinType.Miter,
    EndType.Square,
    MITER_LIMIT,
    DECIMAL_COUNT,
  );
}

export function clipLines(
  lines: Line[],
  region: Region,
  side: 'inside' | 'outside' = 'inside',
): Line[] {
  const clipper = new ClipperD(DECIMAL_COUNT);
  clipper.addOpenSubjectPaths(lines);
  clipper.addClipPaths(region);
  const clippedLines: Line[] = [];
  const clipType = side === 'inside' ? ClipType.Intersection : ClipType.Difference;
  clipper.execute(clipType, FillRule.NonZero, [], clippedLines);
  return clippedLines;
}

/** Returns one region per connected part: its outer ring first, then its holes. */
export function splitRegion(region: Region): Region[] {
  const tree = new PolyTreeD();
  booleanOpDWithPolyTree(ClipType.Union, region, null, tree, FillRule.NonZero);
  return collectPolygons(tree);
}

function collectPolygons(parent: PolyPathD): Region[] {
  return getChildren(parent).flatMap((outer) => {
    const holes = getChildren(outer);
    return [[outer, ...holes].map((node) => node.poly!), ...holes.flatMap(collectPolygons)];
  });
}

function getChildren(parent: PolyPathD): PolyPathD[] {
  return Array.from({ length: parent.count }, (_, index) => parent.child(index));
}

export function containsPoint(region: Region, point: Point): boolean {
  const enclosingRings = region.filter(
    (ring) => pointInPolygonD(point, ring) === PointInPolygonResult.IsInside,
  );
  return enclosingRings.length % 2 === 1;
}

export function closeRing(ring: Point[]): Line {
  return [...ring, ring[0]!];
}

/** Rounds the corners by Chaikin's algorithm. Both ends stay fixed. */
export function smoothLine(line: Line, passCount = SMOOTHING_PASS_COUNT): Line {
  if (passCount === 0) return line;
  const innerPoints = getConsecutivePairs(line).flatMap(([start, end]) => [
    interpolatePoint(start, end, 0.25),
    interpolatePoint(start, end, 0.75),
  ]);
  return smoothLine([line[0]!, ...innerPoints.slice(1, -1), line.at(-1)!], passCount - 1);
}

/** `angle` is in radians, counterclockwise from east. */
export function movePoint(point: Point, angle: number, distanceM: number): Point {
  return { x: point.x + Math.cos(angle) * distanceM, y: point.y + Math.sin(angle) * distanceM };
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function createRectangle(minX: number, minY: number, maxX: number, maxY: number): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}
