import { useMemo } from 'react';

import { createEvacuationAdvice } from '@/domain/alerts/evacuationAdvice';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import { selectUnavailableStatuses } from '@/redux/selectors/alertSelectors';
import type { EvacuationAdvice, LocalAlert } from '@/types/alerts';
import type { UserPlace } from '@/types/notices';

/** Null when `place` is null or none of `alerts` covers it. */
export function useEvacuationAdvice(
  alerts: LocalAlert[],
  place: UserPlace | null,
  nowMs: number,
): EvacuationAdvice | null {
  const facilityIndex = useDataPack()?.facilityIndex ?? null;
  const unavailableStatuses = useStoreSelector((state) => selectUnavailableStatuses(state, nowMs));
  return useMemo(
    () => place && createEvacuationAdvice({ place, alerts, facilityIndex, unavailableStatuses }),
    [alerts, facilityIndex, place, unavailableStatuses],
  );
}
