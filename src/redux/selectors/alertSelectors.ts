import { createSelector } from '@reduxjs/toolkit';

import { findUnavailableStatuses, isStatusReportRecent } from '@/domain/alerts/availability';
import type { RootState } from '@/redux/rootReducer';

/** The closed and full facilities. Unlike the displayed statuses, these outlast the connection. */
export const selectUnavailableStatuses = createSelector(
  [
    (state: RootState) => state.facilityStatuses.statuses,
    (state: RootState, nowMs: number) =>
      isStatusReportRecent(state.facilityStatuses.fetchedAt, nowMs),
  ],
  (statuses, isRecent) => findUnavailableStatuses(isRecent ? statuses : []),
);
