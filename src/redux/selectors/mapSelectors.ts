import { createSelector } from '@reduxjs/toolkit';

import type { DistanceOrigin } from '@/domain/facilities/nearby';
import type { RootState } from '@/redux/rootReducer';
import { selectCoarsePosition } from '@/redux/slices/locationSlice';
import { selectMarkedPoint } from '@/redux/slices/mapSlice';
import type { Coordinate } from '@/types/api';

/** The user's position in steps of 50 m, or `cityHall` without one. */
export const selectDefaultOrigin = createSelector(
  [selectCoarsePosition, (_state: RootState, cityHall: Coordinate) => cityHall],
  (position, cityHall): DistanceOrigin =>
    position ? { kind: 'position', point: position } : { kind: 'cityHall', point: cityHall },
);

export const selectNearbyOrigin = createSelector(
  [selectMarkedPoint, selectDefaultOrigin],
  (markedPoint, defaultOrigin): DistanceOrigin =>
    markedPoint ? { kind: 'markedPoint', point: markedPoint } : defaultOrigin,
);

export function selectHasPosition(state: RootState): boolean {
  return selectCoarsePosition(state) !== null;
}
