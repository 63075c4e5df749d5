import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FACILITY_TYPES } from '@/domain/facilities/facilityFilter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectFacilityFilter, toggleFacilityType } from '@/redux/slices/mapSlice';
import type { FacilityType } from '@/types/api';
import type { Language } from '@/types/device';

/** Below this width at 100% text, the icons would push the first hazard chip off the screen. */
const MIN_WIDTHS_WITH_ICONS: Record<Language, number> = { ja: 375, en: 410 };
/** Only two chips fit with large text, and finding an AED is time-critical. */
const LARGE_TEXT_TYPES: FacilityType[] = ['shelter', 'aed', 'emergency_shelter'];

interface FacilityTypeChipsProps {
  isCompact?: boolean;
}

/** Has no container: the parent lays the chips out. */
export function FacilityTypeChips({ isCompact }: FacilityTypeChipsProps): ReactElement[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useStoreDispatch();
  const { width, fontScale } = useWindowDimensions();
  const { types } = useStoreSelector(selectFacilityFilter);
  const orderedTypes = useIsLargeText() ? LARGE_TEXT_TYPES : FACILITY_TYPES;
  const hasIcons = width / fontScale >= MIN_WIDTHS_WITH_ICONS[language];

  return orderedTypes.map((type) => (
    <Chip
      key={type}
      role="checkbox"
      icon={hasIcons ? type : undefined}
      label={t(`facility.shortTypes.${type}`)}
      isCompact={isCompact}
      isSelected={types.includes(type)}
      onPress={() => dispatch(toggleFacilityType(type))}
    />
  ));
}
