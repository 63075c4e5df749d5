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
  const isAed = type === 'aed';
  const notesRow = notes !== '' && (
    <PublishedTextRow
      icon="document-text-outline"
      label={t('facility.detail.notes')}
      text={notes}
    />
  );

  // An AED's hours and notes come first: the notes say where it is inside the building.
  return (
    <ListCard>
      {isAed && <AedHoursRow aedHours={aedHours} />}
      {isAed && notesRow}
      <PublishedTextRow
        icon="location-outline"
        label={t('facility.detail.address')}
        text={address}
      />
      {!isAed && (
        <ListRow icon="people-outline" label={t('facility.detail.capacity')} value={capacityText} />
      )}
      <HazardSummaryRow point={point} pointLabel={name} />
      {!isAed && notesRow}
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
