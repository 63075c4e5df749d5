import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { listAdviceSteps } from '@/domain/alerts/evacuationAdvice';
import { isCoverageKnown, listNoticeHazardTypes } from '@/domain/alerts/localAlerts';
import { useCoverageInputs } from '@/hooks/alerts/useCoverageInputs';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import { useStoreDispatch } from '@/redux/hooks';
import { showFacilitiesForHazard } from '@/redux/slices/mapSlice';
import type { PublishedNotice } from '@/types/api';

import { InstructionText } from './InstructionText';

interface UncoveredAdviceProps {
  notice: PublishedNotice;
}

/** For an active alert that is not known to cover the user's position or a saved place. */
export function UncoveredAdvice({ notice }: UncoveredAdviceProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { openMapTab } = useMapNavigation();
  const coverageInputs = useCoverageInputs();

  if (isCoverageKnown(notice, coverageInputs)) {
    return <Callout tone="neutral" message={t('alerts.advice.notCovered')} />;
  }

  function openFacilities(): void {
    const hazardTypes = listNoticeHazardTypes([notice]);
    const hazardType = hazardTypes.includes('tsunami') ? 'tsunami' : (hazardTypes[0] ?? null);
    dispatch(showFacilitiesForHazard({ hazardType, point: null }));
    openMapTab();
  }

  return (
    <Card>
      {listAdviceSteps(notice).map((step) =>
        step === 'facility' ? (
          <Callout
            key={step}
            tone="caution"
            message={t('alerts.advice.coverageUnknown')}
            action={{ label: t('alerts.advice.findFacilities'), onPress: openFacilities }}
          />
        ) : (
          <InstructionText key={step} instruction={step} />
        ),
      )}
    </Card>
  );
}
