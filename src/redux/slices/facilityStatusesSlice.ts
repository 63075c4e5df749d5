import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredFacilityStatuses } from '@/validations/facilityStatuses.schemas';

interface FacilityStatusesState extends StoredFacilityStatuses {
  /** True from a successful fetch until a fetch fails or refreshing stops. It is not stored. */
  isCurrent: boolean;
}

const initialState: FacilityStatusesState = { statuses: [], fetchedAt: null, isCurrent: false };

export const facilityStatusesSlice = createSlice({
  name: 'facilityStatuses',
  initialState,
  reducers: {
    setFacilityStatuses: (_state, action: PayloadAction<StoredFacilityStatuses>) => ({
      ...action.payload,
      isCurrent: true,
    }),
    invalidateFacilityStatuses(state) {
      state.isCurrent = false;
    },
  },
});

export const { setFacilityStatuses, invalidateFacilityStatuses } = facilityStatusesSlice.actions;
