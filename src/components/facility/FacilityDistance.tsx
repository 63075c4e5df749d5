import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { getCompassPoint } from '@/domain/geo/angles';
import { getDistanceParts } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

/** The `navigate` glyph points north-east. */
const GLYPH_BEARING_DEG = 45;

interface FacilityDistanceProps {
  distanceM: number;
  bearingDeg: number;
  isInline: boolean;
}

export function FacilityDistance({
  distanceM,
  bearingDeg,
  isInline,
}: FacilityDistanceProps): ReactElement {
  const { t } = useTranslation();
  const { value, unit } = getDistanceParts(distanceM);
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <Typography variant="heading" language="en">
        {value}
        <Typography variant="caption" language="en" isBold>{` ${unit}`}</Typography>
      </Typography>
      <View style={styles.bearing}>
        <View style={{ transform: [{ rotate: `${bearingDeg - GLYPH_BEARING_DEG}deg` }] }}>
          <Icon name="navigate" size={13} />
        </View>
        <Typography variant="caption" color="textSecondary">
          {t(`common.shortCompassPoints.${getCompassPoint(bearingDeg)}`)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inline: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
