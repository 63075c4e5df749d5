import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { LayerHazardType } from '@/domain/hazards/hazardReport';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import type { Coordinate } from '@/types/api';

interface HazardFacilitiesButtonProps {
  /** Null lists the facilities of every kind. */
  hazardType: LayerHazardType | null;
  point: Coordinate;
  variant: 'primary' | 'secondary';
}

/** Opens the Map on the facilities that suit `hazardType`, measured from `point`. */
export function HazardFacilitiesButton({
  hazardType,
  point,
  variant,
}: HazardFacilitiesButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openFacilitiesForHazard } = useMapNavigation();

  return (
    <Button
      variant={variant}
      icon="emergency_shelter"
      isCompact={variant === 'secondary'}
      label={t(`hazards.check.showFacilities.${hazardType ?? 'any'}`)}
      onPress={() => openFacilitiesForHazard(hazardType, point)}
    />
  );
}
