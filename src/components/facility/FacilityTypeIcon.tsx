import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { facilityColors } from '@/theme';
import { FACILITY_CORNER_RATIOS } from '@/theme/facilityShapes';
import type { FacilityType } from '@/types/api';

const SYMBOL_SIZE_RATIO = 0.58;

interface FacilityTypeIconProps {
  type: FacilityType;
  size?: number;
}

export function FacilityTypeIcon({ type, size = 42 }: FacilityTypeIconProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * FACILITY_CORNER_RATIOS[type],
    backgroundColor: facilityColors[type],
  };

  return (
    <View style={[styles.icon, shape]}>
      <Icon name={type} size={size * SYMBOL_SIZE_RATIO} style={styles.symbol} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  symbol: { color: facilityColors.symbol },
});
