import type { WatchArea } from '@/types/notices';

import {
  MAX_WATCH_PLACE_COUNT,
  removeWatchPlace,
  selectWatchPlaces,
  setCurrentPositionWatched,
  upsertWatchPlace,
} from '../slices/watchAreasSlice';
import type { AppThunk } from '../store';
import { enablePermission } from './deviceThunks';

/** Adds `place`, or replaces the place with its id. Resolves after the write. */
export function saveWatchPlace(place: WatchArea): AppThunk {
  return async (_dispatch, getState, { getPersistence }) => {
    const otherPlaceCount = selectWatchPlaces(getState()).filter(
      ({ id }) => id !== place.id,
    ).length;
    if (otherPlaceCount >= MAX_WATCH_PLACE_COUNT) {
      throw new Error(
        `cannot add watch place "${place.id}": the limit is ${MAX_WATCH_PLACE_COUNT}`,
      );
    }
    await getPersistence().saveChange('watchAreas', upsertWatchPlace(place));
  };
}

export function deleteWatchPlace(placeId: string): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('watchAreas', removeWatchPlace(placeId));
}

/** Both platforms grant background location only after foreground location. */
export function enableBackgroundWatching(): AppThunk {
  return async (dispatch, getState) => {
    const isLocationGranted = (): boolean => getState().device.permissions.location === 'granted';
    dispatch(setCurrentPositionWatched(true));
    if (!isLocationGranted()) await dispatch(enablePermission('location'));
    if (isLocationGranted()) await dispatch(enablePermission('backgroundLocation'));
  };
}
