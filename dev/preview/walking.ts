import { findNearestFacilities } from '@/domain/facilities/facilityIndex';
import { normalizeAngle } from '@/domain/geo/angles';
import { computeBearingDeg, computeDestination, computeDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/types/api';
import type { DataPack } from '@/types/dataPack';
import type { RootStackParamList } from '@/types/navigation';

import type { FakeDeviceChanges } from '../fakes/fakeDevice';
import type { Preview } from './createPreview';

/** Several times a real second's walk, so that a demonstration takes under a minute. */
const STEP_LENGTH_M = 10;
const STOP_DISTANCE_M = 12;

export const WALKING_STATE: FakeDeviceChanges = { speedMps: 1.4 };
export const STANDING_STATE: FakeDeviceChanges = { speedMps: 0, courseDeg: null };

type GuidanceParams = Partial<RootStackParamList['Compass']>;

/** The facility of the open screen, or else the nearest shelter. */
function findTarget(
  { facilityIndex }: DataPack,
  { facilityId = '' }: GuidanceParams,
  position: Coordinate,
): Coordinate | undefined {
  const [nearest] = findNearestFacilities(facilityIndex, position, {
    limit: 1,
    predicate: ({ type }) => type !== 'aed',
  });
  return facilityIndex.facilitiesById.get(facilityId) ?? nearest?.facility;
}

function findNextWaypoint(path: Coordinate[], position: Coordinate): Coordinate | undefined {
  const distancesM = path.map((vertex) => computeDistanceM(position, vertex));
  return path[distancesM.lastIndexOf(Math.min(...distancesM)) + 1];
}

/** Moves a walking device one step toward the target, facing the way it goes. */
export function advanceWalk({ device, navigation, services }: Preview): void {
  const { position, speedMps } = device.getState();
  const pack = services.dataPack.getLoadedPack();
  if (speedMps !== WALKING_STATE.speedMps || !position || !pack || !navigation.isReady()) return;

  const params = (navigation.getCurrentRoute()?.params ?? {}) as GuidanceParams;
  const target = findTarget(pack, params, position);
  if (!target || computeDistanceM(position, target) <= STOP_DISTANCE_M) {
    device.updateState(STANDING_STATE);
    return;
  }

  const waypoint = findNextWaypoint(params.routePath ?? [], position) ?? target;
  const courseDeg = computeBearingDeg(position, waypoint);
  const stepM = Math.min(STEP_LENGTH_M, computeDistanceM(position, waypoint));
  device.updateState({
    position: computeDestination(position, courseDeg, stepM),
    courseDeg,
    magneticHeadingDeg: normalizeAngle(courseDeg - pack.manifest.magneticDeclinationDeg),
  });
}
