import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SliceFault } from '@/services/sliceStorage.service';

/** The stored slices whose latest read or write failed, by slice name. */
const initialState: Partial<Record<string, SliceFault>> = {};

export const storageFaultsSlice = createSlice({
  name: 'storageFaults',
  initialState,
  reducers: {
    setSliceFault(state, action: PayloadAction<{ sliceName: string; fault: SliceFault | null }>) {
      const { sliceName, fault } = action.payload;
      if (fault === null) delete state[sliceName];
      else state[sliceName] = fault;
    },
  },
  selectors: {
    selectHasStorageFault: (state, fault: SliceFault) => Object.values(state).includes(fault),
  },
});

export const { setSliceFault } = storageFaultsSlice.actions;
export const { selectHasStorageFault } = storageFaultsSlice.selectors;
