import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapLabel } from '@/components/map/MapLabel';
import { useBaseMapCoverage } from '@/hooks/dataPack/useBaseMapCoverage';
import type { Coordinate } from '@/types/api';

interface MissingTilesNoticeProps {
  /** The centre of the uncovered part of the map. */
  point: Coordinate;
}

export function MissingTilesNotice({ point }: MissingTilesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const coverage = useBaseMapCoverage(point);
  if (coverage === null || coverage === 'detailed') return null;

  return <MapLabel isBold>{t(`map.missingTiles.${coverage}`)}</MapLabel>;
}
