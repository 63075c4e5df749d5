import { useEffect, useState } from 'react';

import { computeDistanceM } from '@/domain/geo/geodesy';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';
import type { Coordinate } from '@/types/api';
import type { HazardReportState } from '@/types/hazards';

/** After a smaller move the previous answer stays until the next, so that walking does not flicker. */
const MAX_STALE_DISTANCE_M = 50;

const LOADING_STATE: HazardReportState = { status: 'loading' };
const NO_PACK_STATE: HazardReportState = { status: 'noPack' };

/** The hazards at `point`. The status is `loading` while `point` is null. */
export function useHazardReport(point: Coordinate | null): HazardReportState {
  const pack = useDataPack();
  const packStatus = useDataPackStatus();
  const [result, setResult] = useState<{ point: Coordinate; state: HazardReportState }>();
  const lat = point?.lat;
  const lon = point?.lon;

  useEffect(() => {
    if (pack === null || lat === undefined || lon === undefined) return undefined;
    let isCurrent = true;
    const storeResult = (state: HazardReportState): void => {
      if (isCurrent) setResult({ point: { lat, lon }, state });
    };
    pack.hazardReader.queryPoint({ lat, lon }).then(
      (report) => storeResult({ status: 'ready', report }),
      () => storeResult({ status: 'error' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [lat, lon, pack]);

  if (pack === null) return packStatus === 'loading' ? LOADING_STATE : NO_PACK_STATE;
  return result && point && computeDistanceM(result.point, point) < MAX_STALE_DISTANCE_M
    ? result.state
    : LOADING_STATE;
}
