import { computeAngleDifference } from '@/domain/geo/angles';

import type { ArSite } from './arSites';

export const AR_RADIUS_M = 1_000;

const HALF_FIELD_OF_VIEW_DEG = 30;
const MAX_LABEL_COUNT = 15;

export type ViewSide = 'left' | 'inView' | 'right';

interface ArLabelLayout extends ArSite {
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

export function listSitesInView(sites: ArSite[], headingDeg: number): ArSite[] {
  return sites.filter(({ bearingDeg }) => getViewSide(headingDeg, bearingDeg) === 'inView');
}

/**
 * Gives each of the nearest sites a row of its own, so that no label covers another. Further
 * sites get higher rows. `sites` must be nearest first. The target is never left out.
 */
export function assignLabelRows(
  sites: ArSite[],
  rowCount: number,
  targetId?: string,
): ArLabelLayout[] {
  const labelled = sites.slice(0, Math.min(rowCount, MAX_LABEL_COUNT));
  const target = sites.find(({ facility }) => facility.id === targetId);
  if (target && !labelled.includes(target)) labelled.splice(-1, 1, target);

  let rowIndex = -1;
  return labelled.map((site, index) => {
    // A row that depends on the distance rarely changes when other labels enter or leave the view.
    const preferredIndex = Math.floor((site.distanceM / AR_RADIUS_M) * rowCount);
    const maxIndex = rowCount - (labelled.length - index);
    rowIndex = Math.max(rowIndex + 1, Math.min(preferredIndex, maxIndex));
    return { ...site, rowIndex };
  });
}
