import { useStoreSelector } from '@/redux/hooks';
import { selectCurrentStatuses } from '@/redux/selectors/facilityStatusSelectors';
import type { FacilityStatus } from '@/types/api';

/** Null when the status is unknown: not reported, offline, or after a failed fetch. */
export function useFacilityStatus(facilityId: string): FacilityStatus | null {
  const status = useStoreSelector((state) => selectCurrentStatuses(state).get(facilityId));
  return status && status.openStatus !== 'unknown' ? status : null;
}
