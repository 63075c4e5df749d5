import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { getAvoidableHazardType } from '@/domain/facilities/facilityFilter';
import { usePreviousScreenName } from '@/hooks/guidance/usePreviousScreenName';
import { useStoreSelector } from '@/redux/hooks';
import { selectFacilityFilter } from '@/redux/slices/mapSlice';

interface CompassActionsProps {
  facilityId: string;
}

export function CompassActions({ facilityId }: CompassActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previousScreenName = usePreviousScreenName();
  const avoidHazardType = getAvoidableHazardType(useStoreSelector(selectFacilityFilter).hazardType);

  function openRoute(): void {
    // The Route screen underneath holds a loaded route, which a new one could not fetch offline.
    if (previousScreenName === 'Route') navigation.goBack();
    else navigation.navigate('Route', { facilityId, avoidHazardType });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="walk"
        label={t('facility.detail.route')}
        onPress={openRoute}
      />
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('facility.detail.ar')}
        onPress={() => navigation.navigate('Ar', { facilityId })}
      />
    </ButtonRow>
  );
}
