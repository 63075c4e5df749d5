import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FacilityConditions } from '@/components/facility/FacilityConditions';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface ArrivalConditionsProps {
  facility: Facility;
}

/** The facility's conditions, emphasised for someone who is about to go in. */
export function ArrivalConditions({ facility }: ArrivalConditionsProps): ReactElement | null {
  const { colors } = useTheme();
  if (!facility.isRestricted && facility.conditions === '') return null;

  return (
    <View style={[styles.conditions, { backgroundColor: colors.cautionTint }]}>
      <FacilityConditions facility={facility} />
    </View>
  );
}

const styles = StyleSheet.create({
  conditions: { padding: spacing.sm, borderRadius: radius.control },
});
