import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { sumExposureByLayer } from '@/domain/guidance/routeExposure';
import { formatDistance } from '@/i18n/numberFormat';
import type { HazardSegment } from '@/types/api';

interface RouteExposureProps {
  segments: HazardSegment[];
}

export function RouteExposure({ segments }: RouteExposureProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = sumExposureByLayer(segments).map(({ layerId, distanceM }) =>
    t(`guidance.route.exposure.${layerId}`, { distance: formatDistance(distanceM) }),
  );

  return lines.length > 0 ? <Callout tone="caution" message={lines.join('\n')} /> : null;
}
