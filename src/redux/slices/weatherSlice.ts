import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WeatherCache } from '@/types/weather';

interface WeatherState {
  cache: WeatherCache | null;
  /** Why the latest request gave no forecast. It is not stored. */
  fetchError: 'notPublished' | 'failed' | null;
}

const initialState: WeatherState = { cache: null, fetchError: null };

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {
    setWeatherCache(state, action: PayloadAction<WeatherCache>) {
      state.cache = action.payload;
      state.fetchError = null;
    },
    setWeatherFetchError(state, action: PayloadAction<WeatherState['fetchError']>) {
      state.fetchError = action.payload;
    },
  },
});

export const { setWeatherCache, setWeatherFetchError } = weatherSlice.actions;
