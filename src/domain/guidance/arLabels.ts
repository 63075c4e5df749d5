import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { computeAngleDifference } from '@/domain/geo/angles';

export const AR_RADIUS_M = 1_000;

const HALF_FIELD_OF_VIEW_DEG = 30;
const MAX_LABEL_COUNT = 15;

export type ViewSide = 'left' | 'inView' | 'right';

export interface ArLabelLayout extends MeasuredFacility {
  /** 0 is the bottom row. */
  rowIndex: number;
}

/** The horizontal position of a bearing: -1 at the left edge of the view, 1 at the right edge. */
export function computeViewOffset(headingDeg: number, bearingDeg: number): number {
  'worklet';
  return computeAngleDifference(headingDeg, bearingDeg) / HALF_FIELD_OF_VIEW_DEG;
}

export function getViewSide(headingDeg: number, bearingDeg: number): ViewSide {
  const viewOffset = computeViewOffset(headingDeg, bearingDeg);
  if (Math.abs(viewOffset) <= 1) return 'inView';
  return viewOffset < 0 ? 'left' : 'right';
}

export function listFacilitiesInView(
  facilities: MeasuredFacility[],
  headingDeg: number,
): MeasuredFacility[] {
  return facilities.filter(({ bearingDeg }) => getViewSide(headingDeg, bearingDeg) === 'inView');
}

/**
 * Gives each of the nearest facilities a row of its own, so that no label covers another. Further
 * facilities get higher rows. `facilities` must be nearest first. The target is never left out.
 */
export function assignLabelRows(
  facilities: MeasuredFacility[],
  rowCount: number,
  targetId?: string,
): ArLabelLayout[] {
  const labelled = facilities.slice(0, Math.min(rowCount, MAX_LABEL_COUNT));
  const target = facilities.find(({ facility }) => facility.id === targetId);
  if (target && !labelled.includes(target)) labelled.splice(-1, 1, target);

  let rowIndex = -1;
  return labelled.map((measuredFacility, index) => {
    // A row that depends on the distance rarely changes when other labels enter or leave the view.
    const preferredIndex = Math.floor((measuredFacility.distanceM / AR_RADIUS_M) * rowCount);
    const maxIndex = rowCount - (labelled.length - index);
    rowIndex = Math.max(rowIndex + 1, Math.min(preferredIndex, maxIndex));
    return { ...measuredFacility, rowIndex };
  });
}
