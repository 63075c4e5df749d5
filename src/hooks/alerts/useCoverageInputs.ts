import { useMemo } from 'react';

import { isFixApproximate } from '@/domain/alerts/localAlerts';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useStoreSelector } from '@/redux/hooks';
import { selectAlertPlaces } from '@/redux/selectors/alertSelectors';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { CoverageInputs } from '@/types/alerts';

export function useCoverageInputs(): CoverageInputs {
  const cityBoundary = useDataPack()?.manifest.boundary ?? null;
  const places = useStoreSelector((state) => selectAlertPlaces(state, cityBoundary));
  const isApproximate = useStoreSelector((state) => isFixApproximate(selectPositionFix(state)));
  const isPositionKnown = usePositionStatus() === 'current' && !isApproximate;
  return useMemo(
    () => ({ places, cityBoundary, isPositionKnown }),
    [cityBoundary, isPositionKnown, places],
  );
}
