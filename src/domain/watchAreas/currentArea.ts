import { computeDistanceM } from '@/domain/geo/geodesy';
import { findMeshCode } from '@/domain/geo/mesh';
import type { Coordinate } from '@/types/api';
import type { WatchArea } from '@/types/notices';

const CURRENT_AREA_ID = 'current';

/** Low-power fixes are off by hundreds of metres, so a shorter move may be no move at all. */
const MIN_BACKGROUND_MOVE_M = 1000;

/** The area to watch at `position`: `previousArea` itself if it still applies, null outside Japan. */
export function computeCurrentArea(
  previousArea: WatchArea | null,
  position: Coordinate,
  isForeground: boolean,
): WatchArea | null {
  const meshCode = findMeshCode(position);
  if (previousArea !== null) {
    const hasMoved =
      isForeground || computeDistanceM(previousArea, position) >= MIN_BACKGROUND_MOVE_M;
    if (meshCode === previousArea.meshCode || !hasMoved) return previousArea;
  }
  if (meshCode === null) return null;
  const { lat, lon } = position;
  return { id: CURRENT_AREA_ID, label: '', lat, lon, meshCode, useCurrent: true };
}
