import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompassView } from '@/components/compass/CompassView';
import { FacilityGate } from '@/components/facility/FacilityGate';
import type { RootScreenProps } from '@/types/navigation';

export function CompassScreen({ route }: RootScreenProps<'Compass'>): ReactElement {
  const { t } = useTranslation();
  const { facilityId, routePath } = route.params;

  return (
    <FacilityGate facilityId={facilityId} title={t('guidance.compass.title')}>
      {(facility, { manifest }) => (
        <CompassView
          key={facilityId}
          facility={facility}
          declinationDeg={manifest.magneticDeclinationDeg}
          routePath={routePath}
        />
      )}
    </FacilityGate>
  );
}
