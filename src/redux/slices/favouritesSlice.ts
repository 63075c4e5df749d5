import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Favourite } from '@/validations/favourites.schemas';

interface FavouritesState {
  records: Favourite[];
}

const initialState: FavouritesState = { records: [] };

function isFavourite(state: FavouritesState, facilityId: string): boolean {
  return state.records.some((record) => record.facilityId === facilityId);
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    addFavourite(state, { payload: favourite }: PayloadAction<Favourite>) {
      if (!isFavourite(state, favourite.facilityId)) state.records.push(favourite);
    },
    removeFavourite(state, { payload: facilityId }: PayloadAction<string>) {
      state.records = state.records.filter((record) => record.facilityId !== facilityId);
    },
  },
  selectors: {
    selectFavourites: (state) => state.records,
    selectIsFavourite: isFavourite,
  },
});

export const { addFavourite, removeFavourite } = favouritesSlice.actions;
export const { selectFavourites, selectIsFavourite } = favouritesSlice.selectors;
