import {
  invalidateFacilityStatuses,
  setFacilityStatuses,
} from '@/redux/slices/facilityStatusesSlice';
import type { AppThunk } from '@/redux/store';
import { facilityStatusListSchema } from '@/validations/facilityStatuses.schemas';

/** Never rejects. A result that arrives after `signal` has aborted is discarded. */
export function refreshFacilityStatuses(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { content }) => {
    if (getState().device.isDeletingData) return;
    try {
      const statuses = facilityStatusListSchema.parse(await content.fetchFacilityStatuses());
      if (signal.aborted) return;
      dispatch(setFacilityStatuses({ statuses, fetchedAt: new Date().toISOString() }));
    } catch {
      if (!signal.aborted) dispatch(invalidateFacilityStatuses());
    }
  };
}
