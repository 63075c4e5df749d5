import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useHazardReport } from '@/hooks/hazards/useHazardReport';
import { formatHazardSummary } from '@/i18n/hazardFormat';
import type { WatchArea } from '@/types/notices';

/** The place's form lists the others. */
const MAX_ZONE_COUNT = 1;

interface WatchPlaceRowProps {
  place: WatchArea;
}

export function WatchPlaceRow({ place }: WatchPlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hazardReport = useHazardReport(place);

  return (
    <ListRow
      icon="home-outline"
      label={place.label}
      description={formatHazardSummary(t, hazardReport, MAX_ZONE_COUNT)}
      onPress={() => navigation.navigate('WatchPlaceForm', { watchAreaId: place.id })}
    />
  );
}
