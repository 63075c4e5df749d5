import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PublishedTextRow } from '@/components/common/PublishedTextRow';
import { HazardSummaryRow } from '@/components/hazards/HazardSummaryRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useFacilityReading } from '@/hooks/facilities/useFacilityReading';
import { useLanguage } from '@/hooks/useLanguage';
import { formatInteger } from '@/i18n/numberFormat';
import type { Facility } from '@/types/api';

import { AedHoursRow } from './AedHoursRow';

interface FacilityFactsCardProps {
  facility: Facility;
}

export function FacilityFactsCard({ facility }: FacilityFactsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { lat, lon, name, type, address, capacity, aedHours, notes } = facility;
  const { reading, isNameLong } = useFacilityReading(facility);
  const point = useMemo(() => ({ lat, lon }), [lat, lon]);
  const capacityText =
    capacity === null
      ? t('facility.detail.notStated')
      : t('facility.detail.capacityValue', {
          count: capacity,
          formattedCount: formatInteger(capacity, language),
        });

  return (
    <ListCard>
      <PublishedTextRow
        icon="location-outline"
        label={t('facility.detail.address')}
        text={address}
      />
      {type === 'aed' ? (
        <AedHoursRow aedHours={aedHours} />
      ) : (
        <ListRow icon="people-outline" label={t('facility.detail.capacity')} value={capacityText} />
      )}
      <HazardSummaryRow point={point} pointLabel={name} />
      {notes !== '' && (
        <PublishedTextRow
          icon="document-text-outline"
          label={t('facility.detail.notes')}
          text={notes}
        />
      )}
      {isNameLong && reading !== '' && (
        <ListRow icon="text-outline" label={t('facility.detail.reading')} description={reading} />
      )}
      <ListRow
        icon="information-circle-outline"
        label={t(`facility.types.${type}`)}
        description={t(`facility.typeExplanations.${type}`)}
      />
    </ListCard>
  );
}
