import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/redux/rootReducer';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import type { FacilityStatus } from '@/types/api';

export type FacilityStatusesById = ReadonlyMap<string, FacilityStatus>;

const NO_STATUSES: FacilityStatusesById = new Map();

/** The result of the last successful fetch, however old it is. */
const selectLastFetchedStatuses = createSelector(
  (state: RootState) => state.facilityStatuses.statuses,
  (statuses): FacilityStatusesById =>
    new Map(statuses.map((status) => [status.facilityId, status])),
);

/** The statuses that may be displayed: none offline or after a failed fetch. */
export function selectCurrentStatuses(state: RootState): FacilityStatusesById {
  return state.facilityStatuses.isCurrent && selectIsOnline(state)
    ? selectLastFetchedStatuses(state)
    : NO_STATUSES;
}
