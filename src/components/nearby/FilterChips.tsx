import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FACILITY_TYPES, listFilterableHazardTypes } from '@/domain/facilities/facilityFilter';
import { useTheme } from '@/hooks/useTheme';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import {
  selectFacilityFilter,
  toggleFacilityType,
  toggleHazardType,
} from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';
import type { Facility, HazardType } from '@/types/api';

interface FilterChipsProps {
  facilities: Facility[];
}

/** Hazards come first: the nearest facility may not suit the disaster that is happening. */
export function FilterChips({ facilities }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      {hazardTypes.map((hazardType) => (
        <View
          key={hazardType}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({ ...centers, [hazardType]: layout.x + layout.width / 2 }))
          }>
          <Chip
            role="checkbox"
            icon={hazardType}
            label={t(`facility.hazardTypes.${hazardType}`)}
            isSelected={hazardType === filter.hazardType}
            onPress={() => dispatch(toggleHazardType(hazardType))}
          />
        </View>
      ))}
      <View style={[styles.separator, { backgroundColor: colors.controlBorder }]} />
      {FACILITY_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          icon={type}
          label={t(`facility.shortTypes.${type}`)}
          isSelected={filter.types.includes(type)}
          onPress={() => dispatch(toggleFacilityType(type))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  separator: { width: 1, height: spacing.xl },
});
