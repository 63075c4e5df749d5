import { createSelector } from '@reduxjs/toolkit';

import { findMeshCode } from '@/domain/geo/mesh';
import type { UserPlace } from '@/types/notices';

import type { RootState } from '../rootReducer';
import { selectCoarsePosition } from '../slices/locationSlice';
import { selectWatchPlaces } from '../slices/watchAreasSlice';

export function selectWatchedMeshCodes({ watchAreas }: RootState): string[] {
  const { currentArea, places } = watchAreas;
  return (currentArea ? [currentArea, ...places] : places).map(({ meshCode }) => meshCode);
}

/** The user's position, if it is known, followed by the saved places. */
export const selectUserPlaces = createSelector(
  [selectCoarsePosition, selectWatchPlaces],
  (position, places): UserPlace[] => [
    ...(position ? [{ ...position, label: '', useCurrent: true }] : []),
    ...places,
  ],
);

export function selectIsWatchingInBackground({ device, watchAreas }: RootState): boolean {
  const { location, backgroundLocation } = device.permissions;
  return (
    watchAreas.isCurrentPositionWatched &&
    location === 'granted' &&
    backgroundLocation === 'granted'
  );
}

/** Why there is no current mesh although the user has allowed and chosen to watch it. */
export function selectMissingCurrentMeshReason({
  device,
  location,
  watchAreas,
}: RootState): 'searching' | 'unavailable' | 'outsideJapan' | null {
  const isExpected =
    watchAreas.isCurrentPositionWatched && device.permissions.location === 'granted';
  if (!isExpected || watchAreas.currentArea !== null) return null;
  if (location.coarsePosition === null)
    return location.hasPositioningError ? 'unavailable' : 'searching';
  return findMeshCode(location.coarsePosition) === null ? 'outsideJapan' : null;
}
