import type { ReactElement } from 'react';

import { HazardBanner } from '@/components/hazards/HazardBanner';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useStoreSelector } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import { selectMarkedPoint } from '@/redux/slices/mapSlice';

/** It reads the exact fix, because a step of 50 m can cross the edge of a zone. */
export function OriginHazardBanner(): ReactElement | null {
  const pack = useDataPack();
  const markedPoint = useStoreSelector(selectMarkedPoint);
  const fix = useStoreSelector(selectPositionFix);
  const fixSource = usePositionStatus() === 'stale' ? 'stalePosition' : 'currentPosition';

  if (markedPoint) return <HazardBanner point={markedPoint} source="markedPoint" />;
  if (fix) return <HazardBanner point={fix} source={fixSource} />;
  return pack && <HazardBanner point={pack.manifest.cityHall} source="cityHall" />;
}
