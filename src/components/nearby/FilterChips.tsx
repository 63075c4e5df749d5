import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { FacilityTypeChips } from './FacilityTypeChips';
import { HazardChipRow } from './HazardChipRow';

/** Below this width at 100% text, regular type chips would fill the row and hide the hazard chips. */
const MIN_WIDTH_FOR_REGULAR_CHIPS = 360;

interface FilterChipsProps {
  facilities: Facility[];
  /** Puts the type chips and the hazard chips on a row each. */
  isStacked: boolean;
}

/** Facility types come first, because finding an AED is time-critical. */
export function FilterChips({ facilities, isStacked }: FilterChipsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // With large text even compact type chips fill the row.
  const isCompact = !useIsLargeText() && width / fontScale < MIN_WIDTH_FOR_REGULAR_CHIPS;

  if (isStacked) {
    return (
      <View>
        <View style={styles.typeRow}>
          <FacilityTypeChips />
        </View>
        <HazardChipRow facilities={facilities} />
      </View>
    );
  }
  return (
    <HazardChipRow facilities={facilities} isCompact={isCompact}>
      <View style={isCompact ? styles.compactTypes : styles.types}>
        <FacilityTypeChips isCompact={isCompact} />
      </View>
    </HazardChipRow>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', columnGap: spacing.xs },
  compactTypes: { flexDirection: 'row', columnGap: spacing.xxs },
  typeRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
