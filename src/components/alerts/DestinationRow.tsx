import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FacilityDistance } from '@/components/facility/FacilityDistance';
import { FacilityTypeIcon } from '@/components/facility/FacilityTypeIcon';
import { OpenStatusPill } from '@/components/facility/OpenStatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { getCompassPoint } from '@/domain/geo/angles';
import { useRomanizedName } from '@/hooks/facilities/useRomanizedName';
import { useOpenStatusLabels } from '@/hooks/facilityStatuses/useOpenStatusLabels';
import { hasLongName } from '@/i18n/facilityFormat';
import { formatDistance } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

/** Below this width at 100% text, a distance column would leave the name a few characters a line. */
const MIN_WIDTH_FOR_DISTANCE_COLUMN = 280;

interface DestinationRowProps extends MeasuredFacility {
  /** Tells screen readers why this facility is offered. */
  caption: string;
  /** Omits the status time where it would need a line of its own. */
  isCompact: boolean;
}

/** Unlike a Nearby row it omits the facility's other hazards, which do not matter at this moment. */
export function DestinationRow({
  facility,
  distanceM,
  bearingDeg,
  caption,
  isCompact,
}: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const romanizedName = useRomanizedName(facility);
  const statusLabels = useOpenStatusLabels(facility);
  const isInline = width / fontScale < MIN_WIDTH_FOR_DISTANCE_COLUMN;
  const icon = <FacilityTypeIcon type={facility.type} />;
  const distance = (
    <FacilityDistance distanceM={distanceM} bearingDeg={bearingDeg} isInline={isInline} />
  );
  const spokenFacts = [
    caption,
    facility.name,
    romanizedName,
    formatDistance(distanceM),
    t(`common.compassPoints.${getCompassPoint(bearingDeg)}`),
    statusLabels?.statusLabel,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenFacts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FacilityDetail', { facilityId: facility.id })}
      style={styles.row}>
      {!isInline && icon}
      <View style={styles.texts}>
        <Typography variant={hasLongName(facility) ? 'body' : 'subheading'} isBold language="ja">
          {facility.name}
        </Typography>
        {romanizedName !== '' && <Typography variant="caption">{romanizedName}</Typography>}
        <View style={styles.facts}>
          {isInline && icon}
          {isInline && distance}
          <OpenStatusPill facility={facility} hasTime={!(isCompact && isInline)} />
        </View>
      </View>
      {!isInline && distance}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
