import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SafetyStatus } from '@/types/safety';

interface SafetyStatusesState {
  /** Newest first. */
  records: SafetyStatus[];
}

const initialState: SafetyStatusesState = { records: [] };

export const safetyStatusesSlice = createSlice({
  name: 'safetyStatuses',
  initialState,
  reducers: {
    upsertStatus({ records }, { payload: record }: PayloadAction<SafetyStatus>) {
      const index = records.findIndex(({ id }) => id === record.id);
      if (index === -1) records.unshift(record);
      else records[index] = record;
    },
    removeStatus(state, { payload: statusId }: PayloadAction<string>) {
      state.records = state.records.filter(({ id }) => id !== statusId);
    },
  },
  selectors: {
    selectSafetyStatuses: (state) => state.records,
    selectLatestStatus: (state): SafetyStatus | undefined => state.records[0],
  },
});

export const { upsertStatus, removeStatus } = safetyStatusesSlice.actions;
export const { selectSafetyStatuses, selectLatestStatus } = safetyStatusesSlice.selectors;
