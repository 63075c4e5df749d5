import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { MissingPackView } from '@/components/map/MissingPackView';
import { Button } from '@/components/ui/Button';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useFacility } from '@/hooks/facilities/useFacility';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import type { Facility } from '@/types/api';
import type { DataPack } from '@/types/dataPack';

interface FacilityGateProps {
  facilityId: string;
  /** The screen's title while there is no facility to show. */
  title: string;
  children: (facility: Facility, pack: DataPack) => ReactElement;
}

/** Renders a screen about one facility, or its loading, no-pack or "No longer listed" state. */
export function FacilityGate({ facilityId, title, children }: FacilityGateProps): ReactElement {
  const { t } = useTranslation();
  const { openMapTab } = useMapNavigation();
  const pack = useDataPack();
  const facility = useFacility(facilityId);
  if (pack && facility) return children(facility, pack);

  return (
    <StackScreenLayout title={title}>
      {pack ? (
        <IllustratedMessage
          illustration="noFacilities"
          title={t('facility.unlisted.title')}
          message={t('facility.unlisted.message')}>
          <Button label={t('common.openMap')} icon="map-outline" onPress={openMapTab} />
        </IllustratedMessage>
      ) : (
        <MissingPackView />
      )}
    </StackScreenLayout>
  );
}
