import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetWarning } from '@/components/alerts/TargetWarning';
import { FacilityActions } from '@/components/facility/FacilityActions';
import { FacilityConditions } from '@/components/facility/FacilityConditions';
import { FacilityDetailLayout } from '@/components/facility/FacilityDetailLayout';
import { FacilityFactsCard } from '@/components/facility/FacilityFactsCard';
import { FacilityGate } from '@/components/facility/FacilityGate';
import { FacilityHeading } from '@/components/facility/FacilityHeading';
import { SuitedHazardsCard } from '@/components/facility/SuitedHazardsCard';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { EMERGENCY_PHONE_NUMBER } from '@/constants/publicServices';
import { useLanguage } from '@/hooks/useLanguage';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { formatFullDate } from '@/i18n/dateFormat';
import type { RootScreenProps } from '@/types/navigation';

export function FacilityDetailScreen({ route }: RootScreenProps<'FacilityDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const callPhoneNumber = usePhoneCall();

  return (
    <FacilityGate facilityId={route.params.facilityId} title={t('facility.detail.title')}>
      {(facility, pack) => (
        <FacilityDetailLayout
          facility={facility}
          heading={
            <>
              <TargetWarning facility={facility} />
              <FacilityHeading facility={facility} cityHall={pack.manifest.cityHall} />
            </>
          }
          footer={<FacilityActions facilityId={facility.id} />}>
          <FacilityConditions facility={facility} />
          {facility.type === 'aed' ? (
            <Button
              variant="danger"
              icon="call"
              label={t('common.call119')}
              onPress={() => void callPhoneNumber(EMERGENCY_PHONE_NUMBER)}
            />
          ) : (
            <SuitedHazardsCard facility={facility} />
          )}
          <FacilityFactsCard facility={facility} />
          <Typography variant="caption" color="textSecondary">
            {t('facility.detail.updatedAt', { date: formatFullDate(facility.updatedAt, language) })}
          </Typography>
        </FacilityDetailLayout>
      )}
    </FacilityGate>
  );
}
