import {
  getConsecutivePairs,
  interpolatePoint,
  type Point,
} from '../../src/routing/planarGeometry.js';
import { type District, getRotatedBounds, STREET_OVERSHOOT_M } from './districts.js';
import type { Random } from './random.js';
import {
  bufferRegion,
  clipLines,
  containsPoint,
  createRectangle,
  getAngle,
  type Line,
  movePoint,
  type Region,
  rotatePoint,
} from './shapes.js';
import type { Terrain } from './terrain.js';

type Range = [min: number, max: number];

const URBAN_SPACING_M: Record<'row' | 'column', Range> = { row: [44, 74], column: [65, 135] };
const RURAL_SPACING_M: Record<'row' | 'column', Range> = { row: [95, 135], column: [150, 260] };
const BORDER_SETBACK_M = 7;

/** A street closer than this to the road along the district's border would only duplicate it. */
const MIN_BORDER_DISTANCE_M = 20;

/** The land between four streets. */
export interface Block {
  district: District;
  center: Point;
  widthM: number;
  depthM: number;
  density: number;
  /** The district's land that is clear of the roads along its border. */
  buildableRegion: Region;
  /** False where the district's border cuts the block. */
  isComplete: boolean;
  /** Takes metres from the block's first corner, along its width (x) and depth (y). */
  createLot(minX: number, minY: number, maxX: number, maxY: number): Point[];
}

export function createStreetGrid(
  terrain: Terrain,
  district: District,
  random: Random,
): { streets: Line[]; blocks: Block[] } {
  const isUrban = terrain.getUrbanDensity(district.center) > 0.33;
  const spacing = isUrban ? URBAN_SPACING_M : RURAL_SPACING_M;
  const bounds = getRotatedBounds(district.region, district.angle);
  const rowOffsets = createOffsets([bounds.top, bounds.bottom], spacing.row, random);
  const columnOffsets = createOffsets([bounds.left, bounds.right], spacing.column, random);
  const transformPoint = createGridTransform(district.angle, random);
  const buildableRegion = bufferRegion(district.region, -BORDER_SETBACK_M);

  // Omitted and shifted cross streets give the T-junctions of a town that grew without a plan.
  const rows = getConsecutivePairs(rowOffsets).map(([minY, maxY]) => ({
    minY,
    maxY,
    crossings: columnOffsets
      .filter(
        (_, index) => index === 0 || index === columnOffsets.length - 1 || random.getBoolean(0.86),
      )
      .map((x) => (random.getBoolean(0.2) ? x + random.getNumber(14, 28) : x)),
  }));

  const crossStreets = rows.flatMap(({ minY, maxY, crossings }) =>
    crossings.map((x) => [
      { x, y: minY },
      { x, y: maxY },
    ]),
  );
  const longStreets = rowOffsets.map((y, index) => {
    const junctions = new Set(
      [rows[index - 1], rows[index]].flatMap((row) => row?.crossings ?? []),
    );
    return [...junctions].sort((first, second) => first - second).map((x) => ({ x, y }));
  });
  const interior = bufferRegion(district.region, -MIN_BORDER_DISTANCE_M);
  const streets = [...crossStreets, ...longStreets]
    .flatMap((line) => keepSegmentsTouching(line.map(transformPoint), interior))
    .map((line) => extendToBorder(line, district.region));

  const blocks = rows.flatMap(({ minY, maxY, crossings }) =>
    getConsecutivePairs(crossings).flatMap(([minX, maxX]): Block[] => {
      const center = transformPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
      const samples = [
        center,
        ...createRectangle(minX + 8, minY + 8, maxX - 8, maxY - 8).map(transformPoint),
      ];
      const insideCount = samples.filter((point) => containsPoint(buildableRegion, point)).length;
      if (insideCount === 0) return [];
      return [
        {
          district,
          center,
          widthM: maxX - minX,
          depthM: maxY - minY,
          density: terrain.getUrbanDensity(center),
          buildableRegion,
          isComplete: insideCount === samples.length,
          createLot: (...lotBounds) =>
            createRectangle(...lotBounds).map(({ x, y }) =>
              transformPoint({ x: minX + x, y: minY + y }),
            ),
        },
      ];
    }),
  );
  return { streets: clipLines(streets, bufferRegion(district.region, STREET_OVERSHOOT_M)), blocks };
}

function createOffsets([min, max]: Range, spacing: Range, random: Random): number[] {
  const margin = MIN_BORDER_DISTANCE_M / 2;
  const offsets = [min - margin];
  while (offsets.at(-1)! < max + margin)
    offsets.push(offsets.at(-1)! + random.getNumber(...spacing));
  return offsets;
}

/** Maps grid coordinates to the town's, bending the grid slightly. */
function createGridTransform(angle: number, random: Random): (point: Point) => Point {
  const amplitudeM = random.getNumber(3, 14);
  const getNoiseX = random.createNoise(480);
  const getNoiseY = random.createNoise(480);
  return (point) =>
    rotatePoint(
      { x: point.x + amplitudeM * getNoiseX(point), y: point.y + amplitudeM * getNoiseY(point) },
      angle,
    );
}

function keepSegmentsTouching(line: Line, region: Region): Line[] {
  const runs: Line[] = [];
  for (const [start, end] of getConsecutivePairs(line)) {
    const samples = [start, end, interpolatePoint(start, end, 0.5)];
    if (!samples.some((point) => containsPoint(region, point))) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === start) lastRun.push(end);
    else runs.push([start, end]);
  }
  return runs;
}

/** Lengthens each end that stops just short of the border of `region`. */
function extendToBorder(line: Line, region: Region): Line {
  const getExtension = (previous: Point, end: Point): Point[] => {
    const extendedEnd = movePoint(end, getAngle(previous, end), MIN_BORDER_DISTANCE_M + 5);
    return containsPoint(region, extendedEnd) ? [] : [extendedEnd];
  };
  return [
    ...getExtension(line[1]!, line[0]!),
    ...line,
    ...getExtension(line.at(-2)!, line.at(-1)!),
  ];
}
