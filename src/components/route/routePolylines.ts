import type { GuidanceLine } from '@/domain/guidance/straightLine';
import { routeColors } from '@/theme/guidanceColors';
import type { MapPolyline } from '@/types/map';

const LINE_WIDTH = 6;
/** Wider than the line, so that an exposed segment differs in shape as well as in colour. */
const EXPOSED_LINE_WIDTH = 8;
const CASING_WIDTH = 11;

export function createRoutePolylines(
  { path, hazardSegments }: GuidanceLine,
  isDashed: boolean,
): MapPolyline[] {
  const casing = { id: 'casing', path, color: routeColors.casing, width: CASING_WIDTH };
  const line = { id: 'line', path, color: routeColors.line, width: LINE_WIDTH, isDashed };
  const exposedLines = hazardSegments.flatMap(({ layerId, startIndex, endIndex }) => {
    const id = `${layerId}-${startIndex}`;
    const segmentPath = path.slice(startIndex, endIndex + 1);
    const exposedLine = {
      id,
      path: segmentPath,
      color: routeColors.exposedLine,
      width: EXPOSED_LINE_WIDTH,
      isDashed,
    };
    // Without its own casing, the line underneath would show between the dashes.
    return isDashed
      ? [{ ...casing, id: `${id}-casing`, path: segmentPath }, exposedLine]
      : [exposedLine];
  });
  return [casing, line, ...exposedLines];
}
