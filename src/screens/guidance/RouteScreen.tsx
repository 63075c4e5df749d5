import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetWarning } from '@/components/alerts/TargetWarning';
import { FacilityGate } from '@/components/facility/FacilityGate';
import { NoPositionAction } from '@/components/guidance/NoPositionAction';
import { NoPositionMessage } from '@/components/guidance/NoPositionMessage';
import { RouteGuidance } from '@/components/route/RouteGuidance';
import { RouteLayout } from '@/components/route/RouteLayout';
import { useSampledFix } from '@/hooks/guidance/useSampledFix';
import { useScreenWakeLock } from '@/hooks/guidance/useScreenWakeLock';
import type { RootScreenProps } from '@/types/navigation';

export function RouteScreen({ route }: RootScreenProps<'Route'>): ReactElement {
  const { t } = useTranslation();
  const { facilityId, avoidHazardType } = route.params;
  const initialOption = avoidHazardType ?? 'shortest';
  const { fix, positionStatus } = useSampledFix();
  useScreenWakeLock();

  return (
    <FacilityGate facilityId={facilityId} title={t('guidance.route.title')}>
      {(facility, pack) =>
        fix ? (
          <RouteGuidance
            key={`${facilityId}/${initialOption}`}
            facility={facility}
            fix={fix}
            positionStatus={positionStatus}
            pack={pack}
            initialOption={initialOption}
          />
        ) : (
          <RouteLayout facility={facility} footer={<NoPositionAction />}>
            <TargetWarning facility={facility} />
            <NoPositionMessage isCompact />
          </RouteLayout>
        )
      }
    </FacilityGate>
  );
}
