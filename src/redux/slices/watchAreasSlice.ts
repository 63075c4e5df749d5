import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { computeCurrentArea } from '@/domain/watchAreas/currentArea';
import type { Coordinate } from '@/types/api';
import type { WatchArea } from '@/types/notices';
import type { StoredWatchAreas } from '@/validations/watchAreas.schemas';

import { setPermissionStatus } from './deviceSlice';

export const MAX_WATCH_PLACE_COUNT = 3;

const initialState: StoredWatchAreas = {
  isCurrentPositionWatched: true,
  currentArea: null,
  places: [],
};

export const watchAreasSlice = createSlice({
  name: 'watchAreas',
  initialState,
  reducers: {
    setCurrentPositionWatched(state, { payload: isWatched }: PayloadAction<boolean>) {
      state.isCurrentPositionWatched = isWatched;
      if (!isWatched) state.currentArea = null;
    },
    updateCurrentArea(
      state,
      action: PayloadAction<{ position: Coordinate; isForeground: boolean }>,
    ) {
      if (!state.isCurrentPositionWatched) return;
      const { position, isForeground } = action.payload;
      state.currentArea = computeCurrentArea(state.currentArea, position, isForeground);
    },
    upsertWatchPlace(state, { payload: place }: PayloadAction<WatchArea>) {
      const index = state.places.findIndex(({ id }) => id === place.id);
      if (index === -1) state.places.push(place);
      else state.places[index] = place;
    },
    removeWatchPlace(state, action: PayloadAction<string>) {
      state.places = state.places.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(setPermissionStatus, (state, { payload: { kind, status } }) => {
      if (kind === 'location' && status !== 'granted') state.currentArea = null;
    });
  },
  selectors: {
    selectWatchPlaces: (state) => state.places,
    selectIsCurrentPositionWatched: (state) => state.isCurrentPositionWatched,
  },
});

export const { setCurrentPositionWatched, updateCurrentArea, upsertWatchPlace, removeWatchPlace } =
  watchAreasSlice.actions;
export const { selectWatchPlaces, selectIsCurrentPositionWatched } = watchAreasSlice.selectors;
