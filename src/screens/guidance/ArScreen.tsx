import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArView } from '@/components/ar/ArView';
import { FacilityGate } from '@/components/facility/FacilityGate';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { MissingPackView } from '@/components/map/MissingPackView';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import type { RootScreenProps } from '@/types/navigation';

export function ArScreen({ route }: RootScreenProps<'Ar'>): ReactElement {
  const { t } = useTranslation();
  const pack = useDataPack();
  const { facilityId } = route.params;

  if (pack === null) {
    return (
      <StackScreenLayout title={t('guidance.ar.title')}>
        <MissingPackView />
      </StackScreenLayout>
    );
  }
  if (facilityId === undefined) return <ArView pack={pack} />;

  return (
    <FacilityGate facilityId={facilityId} title={t('guidance.ar.title')}>
      {(facility) => <ArView pack={pack} target={facility} />}
    </FacilityGate>
  );
}
