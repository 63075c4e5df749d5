import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { FacilityTypeChips } from './FacilityTypeChips';
import { HazardChipRow } from './HazardChipRow';

interface FilterChipsProps {
  facilities: Facility[];
  /** Puts the type chips and the hazard chips on a row each. */
  isStacked: boolean;
}

/** Facility types come first, because finding an AED is time-critical. */
export function FilterChips({ facilities, isStacked }: FilterChipsProps): ReactElement {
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
    <HazardChipRow facilities={facilities}>
      <FacilityTypeChips />
    </HazardChipRow>
  );
}

const styles = StyleSheet.create({
  typeRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
