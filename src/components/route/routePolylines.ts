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
  return [
    { id: 'casing', path, color: routeColors.casing, width: CASING_WIDTH },
    { id: 'line', path, color: routeColors.line, width: LINE_WIDTH, isDashed },
    ...hazardSegments.map(({ layerId, startIndex, endIndex }) => ({
      id: `${layerId}-${startIndex}`,
      path: path.slice(startIndex, endIndex + 1),
      color: routeColors.exposedLine,
      width: EXPOSED_LINE_WIDTH,
    })),
  ];
}
