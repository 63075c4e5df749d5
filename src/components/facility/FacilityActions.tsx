import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { getAvoidableHazardType } from '@/domain/facilities/facilityFilter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStoreSelector } from '@/redux/hooks';
import { selectFacilityFilter } from '@/redux/slices/mapSlice';

/** Below this width at 100% text, the three buttons share a row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 350;

interface FacilityActionsProps {
  facilityId: string;
}

export function FacilityActions({ facilityId }: FacilityActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const avoidHazardType = getAvoidableHazardType(useStoreSelector(selectFacilityFilter).hazardType);

  return (
    <ButtonRow>
      <Button
        isCompact={isLargeText}
        icon={hasIcons ? 'walk' : undefined}
        label={t('facility.detail.route')}
        onPress={() => navigation.navigate('Route', { facilityId, avoidHazardType })}
      />
      <Button
        variant="secondary"
        isCompact={isLargeText}
        icon={hasIcons ? 'compass-outline' : undefined}
        label={t('facility.detail.compass')}
        onPress={() => navigation.navigate('Compass', { facilityId })}
      />
      <Button
        variant="secondary"
        isCompact={isLargeText}
        icon={hasIcons ? 'camera-outline' : undefined}
        label={t('facility.detail.ar')}
        onPress={() => navigation.navigate('Ar', { facilityId })}
      />
    </ButtonRow>
  );
}
