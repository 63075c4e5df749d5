import { computeBearingDeg, computeDestination, computeDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate, HazardSegment } from '@/types/api';
import type { HazardReader } from '@/types/hazards';

import { ROUTE_LAYER_IDS } from './routeExposure';

const MAX_STEP_M = 10;
/** Bounds the tile reads. The check is repeated as the user walks. */
const MAX_CHECKED_DISTANCE_M = 3_000;

/** A line to draw, in the shape of the router's answer. */
export interface GuidanceLine {
  path: Coordinate[];
  hazardSegments: HazardSegment[];
}

export interface StraightLine extends GuidanceLine {
  /** True when part of the line lacks a layer, is unreadable or is past the checked length. */
  hasUncheckedPart: boolean;
}

/** Finds the zones on the line by querying the middle of each step. Stops early once aborted. */
export async function traceStraightLine(
  from: Coordinate,
  to: Coordinate,
  hazardReader: HazardReader,
  signal?: AbortSignal,
): Promise<StraightLine> {
  const distanceM = computeDistanceM(from, to);
  const bearingDeg = computeBearingDeg(from, to);
  const checkedDistanceM = Math.min(distanceM, MAX_CHECKED_DISTANCE_M);
  const stepCount = Math.ceil(checkedDistanceM / MAX_STEP_M);
  const stepM = checkedDistanceM / stepCount;

  const path = [from];
  const hazardSegments: HazardSegment[] = [];
  let hasUncheckedPart = distanceM > checkedDistanceM;

  function addExposedStep(layerId: HazardSegment['layerId'], startIndex: number): void {
    const adjacentSegment = hazardSegments.find(
      (segment) => segment.layerId === layerId && segment.endIndex === startIndex,
    );
    if (adjacentSegment) {
      adjacentSegment.endIndex += 1;
      adjacentSegment.distanceM += stepM;
    } else {
      hazardSegments.push({ layerId, startIndex, endIndex: startIndex + 1, distanceM: stepM });
    }
  }

  for (let index = 0; index < stepCount && !signal?.aborted; index += 1) {
    path.push(computeDestination(from, bearingDeg, (index + 1) * stepM));
    const midpoint = computeDestination(from, bearingDeg, (index + 0.5) * stepM);
    // An unreadable tile counts as no data, so the zones in other tiles are still reported.
    const report = await hazardReader.queryPoint(midpoint).catch(() => []);
    const results = report.filter(({ layerId }) => ROUTE_LAYER_IDS.some((id) => id === layerId));
    hasUncheckedPart ||= results.length === 0 || results.some(({ status }) => status === 'noData');
    for (const { layerId, status } of results) {
      if (status === 'inZone') addExposedStep(layerId, index);
    }
  }

  return { path: [...path, to], hazardSegments, hasUncheckedPart };
}
