import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { listFilterableHazardTypes } from '@/domain/facilities/facilityFilter';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectFacilityFilter, toggleHazardType } from '@/redux/slices/mapSlice';
import { SCREEN_INSET, spacing } from '@/theme';
import type { Facility, HazardType } from '@/types/api';

/** Left of the selected chip: room for the end of the chip before it, but not for its label. */
const SELECTED_CHIP_INSET = spacing.xl;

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
  const [chipLayouts, setChipLayouts] = useState<Partial<Record<HazardType, LayoutRectangle>>>({});
  const selectedLayout = filter.hazardType && chipLayouts[filter.hazardType];

  // Hazard Check can select a chip that is out of view, and a filter must never be hidden.
  useEffect(() => {
    if (!selectedLayout) return;
    const fitsWithoutScroll = selectedLayout.x + selectedLayout.width <= width - SCREEN_INSET;
    rowRef.current?.scrollTo({
      x: fitsWithoutScroll ? 0 : selectedLayout.x - SELECTED_CHIP_INSET,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedLayout, width]);

  return (
    <ChipRow ref={rowRef} fadeColor="surface">
      {children}
      {hazardTypes.map((hazardType) => (
        <View
          key={hazardType}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipLayouts((layouts) => ({ ...layouts, [hazardType]: layout }))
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
