import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The stored slices that were reset because they were corrupt, until the user acknowledges it. */
const initialState: string[] = [];

export const resetSliceNamesSlice = createSlice({
  name: 'resetSliceNames',
  initialState,
  reducers: {
    addResetSliceName: (state, action: PayloadAction<string>) => [...state, action.payload],
    clearResetSliceNames: () => initialState,
  },
});

export const { addResetSliceName, clearResetSliceNames } = resetSliceNamesSlice.actions;
