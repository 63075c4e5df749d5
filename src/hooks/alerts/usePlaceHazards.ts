import { useHazardReport } from '@/hooks/hazards/useHazardReport';
import { useStoreSelector } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { HazardReportState } from '@/types/hazards';
import type { UserPlace } from '@/types/notices';

/** For the user's position it reads the exact fix, so that it agrees with the hazard banner. */
export function usePlaceHazards(place: UserPlace): HazardReportState {
  return useHazardReport(
    useStoreSelector((state) => (place.useCurrent ? selectPositionFix(state) : place)),
  );
}
