import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { computeDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/types/api';
import type { PositionFix } from '@/types/device';

import { resetUserState } from '../storedReducer';
import { setPermissionStatus } from './deviceSlice';

const COARSE_POSITION_THRESHOLD_M = 50;

interface LocationState {
  fix: PositionFix | null;
  /** Follows `fix` in steps of 50 m or more, for work that should not run on every fix. */
  coarsePosition: Coordinate | null;
  hasPositioningError: boolean;
}

const initialState: LocationState = { fix: null, coarsePosition: null, hasPositioningError: false };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setPositionFix(state, { payload: fix }: PayloadAction<PositionFix>) {
      state.fix = fix;
      state.hasPositioningError = false;
      if (
        state.coarsePosition === null ||
        computeDistanceM(state.coarsePosition, fix) >= COARSE_POSITION_THRESHOLD_M
      ) {
        state.coarsePosition = { lat: fix.lat, lon: fix.lon };
      }
    },
    reportPositioningError(state) {
      state.hasPositioningError = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(resetUserState, () => initialState);
    builder.addCase(setPermissionStatus, (state, { payload: { kind, status } }) =>
      kind === 'location' && status !== 'granted' ? initialState : state,
    );
  },
  selectors: {
    selectPositionFix: (state) => state.fix,
    selectCoarsePosition: (state) => state.coarsePosition,
  },
});

export const { setPositionFix, reportPositioningError } = locationSlice.actions;
export const { selectPositionFix, selectCoarsePosition } = locationSlice.selectors;
