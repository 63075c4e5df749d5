import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardSummaryRow } from '@/components/hazards/HazardSummaryRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { findNearestFacilities } from '@/domain/facilities/facilityIndex';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { formatDistance } from '@/i18n/numberFormat';
import type { Coordinate } from '@/types/api';

const SAME_SITE_DISTANCE_M = 50;

interface ChosenPointCardProps {
  point: Coordinate;
}

/** Describes the point in words, so that it can be checked without the map. */
export function ChosenPointCard({ point }: ChosenPointCardProps): ReactElement {
  const { t } = useTranslation();
  const pack = useDataPack();
  const [landmark] = pack ? findNearestFacilities(pack.facilityIndex, point, { limit: 1 }) : [];
  const description =
    landmark &&
    t(
      landmark.distanceM < SAME_SITE_DISTANCE_M
        ? 'watchAreas.form.atFacility'
        : 'watchAreas.form.nearFacility',
      {
        facilityName: landmark.facility.name,
        distance: formatDistance(landmark.distanceM),
      },
    );

  return (
    <ListCard>
      <ListRow
        icon="checkmark-circle"
        label={t('watchAreas.form.chosen')}
        description={description}
      />
      <HazardSummaryRow point={point} />
    </ListCard>
  );
}
