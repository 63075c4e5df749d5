import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { listFilterableHazardTypes } from '@/domain/facilities/facilityFilter';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectFacilityFilter, toggleHazardType } from '@/redux/slices/mapSlice';
import type { Facility, HazardType } from '@/types/api';

interface HazardChipRowProps {
  facilities: Facility[];
  /** Narrower chips without icons, so that a partly visible chip shows its label. */
  isCompact?: boolean;
  /** Scrolls with the hazard chips, before them. */
  children?: ReactNode;
}

export function HazardChipRow({
  facilities,
  isCompact,
  children,
}: HazardChipRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const filter = useStoreSelector(selectFacilityFilter);
  const hazardTypes = useMemo(
    () => listFilterableHazardTypes(facilities, filter.hazardType),
    [facilities, filter.hazardType],
  );
  const rowRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Partial<Record<HazardType, number>>>({});
  const selectedChipCenter = filter.hazardType && chipCenters[filter.hazardType];

  // Hazard Check can select a chip that is out of view, and a filter must never be hidden.
  useEffect(() => {
    if (!selectedChipCenter) return;
    rowRef.current?.scrollTo({ x: selectedChipCenter - width / 2, animated: !isMotionReduced });
  }, [isMotionReduced, selectedChipCenter, width]);

  return (
    <ChipRow ref={rowRef}>
      {children}
      {hazardTypes.map((hazardType) => (
        <View
          key={hazardType}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({ ...centers, [hazardType]: layout.x + layout.width / 2 }))
          }>
          <Chip
            role="checkbox"
            icon={isCompact ? undefined : hazardType}
            isCompact={isCompact}
            label={t(`facility.hazardTypes.${hazardType}`)}
            isSelected={hazardType === filter.hazardType}
            onPress={() => dispatch(toggleHazardType(hazardType))}
          />
        </View>
      ))}
    </ChipRow>
  );
}
