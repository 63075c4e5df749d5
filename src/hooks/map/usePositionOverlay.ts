import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createPointMarker } from '@/components/map/mapMarkers';
import { createCircleRing } from '@/domain/map/rings';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useStoreSelector } from '@/redux/hooks';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import { mapColors } from '@/theme/mapColors';
import type { MapViewProps } from '@/types/map';

/** The user's dot and its accuracy circle, both grey once the fix is stale. */
export function usePositionOverlay(): Pick<MapViewProps, 'markers' | 'polygons'> {
  const { t } = useTranslation();
  const fix = useStoreSelector(selectPositionFix);
  const isStale = usePositionStatus() === 'stale';

  return useMemo(() => {
    if (fix === null) return { markers: [], polygons: [] };
    const markers = [createPointMarker(isStale ? 'stalePosition' : 'position', fix, t)];
    if (fix.accuracyM === null) return { markers, polygons: [] };

    const accuracyCircle = {
      id: 'accuracy',
      outerRing: createCircleRing(fix, fix.accuracyM),
      fillColor: isStale ? mapColors.staleAccuracyFill : mapColors.accuracyFill,
      strokeColor: isStale ? mapColors.staleAccuracyStroke : mapColors.accuracyStroke,
      strokeWidth: 1,
    };
    return { markers, polygons: [accuracyCircle] };
  }, [fix, isStale, t]);
}
