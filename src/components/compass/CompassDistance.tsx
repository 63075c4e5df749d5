import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { formatSpokenDistance } from '@/i18n/guidanceFormat';
import { getDistanceParts } from '@/i18n/numberFormat';

interface CompassDistanceProps {
  distanceM: number;
  /** Uses smaller numerals, which leave more space for the dial. */
  isCompact: boolean;
}

export function CompassDistance({ distanceM, isCompact }: CompassDistanceProps): ReactElement {
  const { t } = useTranslation();
  const { value, unit } = getDistanceParts(distanceM);

  return (
    <View
      accessible
      role="summary"
      aria-label={formatSpokenDistance(t, distanceM)}
      style={styles.distance}>
      <Typography variant={isCompact ? 'title' : 'display'} language="en">
        {value}
      </Typography>
      <Typography variant={isCompact ? 'heading' : 'title'} language="en">
        {` ${unit}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: {
    flexShrink: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
});
