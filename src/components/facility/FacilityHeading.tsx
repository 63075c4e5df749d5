import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { measureFacility } from '@/domain/facilities/facilityIndex';
import { getCompassPoint } from '@/domain/geo/angles';
import { useFacilityReading } from '@/hooks/facilities/useFacilityReading';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatDistance } from '@/i18n/numberFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectUnavailableStatuses } from '@/redux/selectors/alertSelectors';
import { selectNearbyOrigin } from '@/redux/selectors/mapSelectors';
import { facilityColors, spacing } from '@/theme';
import type { Coordinate, Facility } from '@/types/api';

import { OpenStatusPill } from './OpenStatusPill';

interface FacilityHeadingProps {
  facility: Facility;
  cityHall: Coordinate;
}

export function FacilityHeading({ facility, cityHall }: FacilityHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const { reading, isNameLong } = useFacilityReading(facility);
  const nowMs = useCurrentTime();
  // The warning above the heading already gives a closed or full status and its time.
  const hasStatusWarning = useStoreSelector((state) =>
    selectUnavailableStatuses(state, nowMs).has(facility.id),
  );
  const origin = useStoreSelector((state) => selectNearbyOrigin(state, cityHall));
  const { distanceM, bearingDeg } = measureFacility(origin.point, facility);
  const shortNameVariant = isLargeText ? 'heading' : 'title';
  const longNameVariant = isLargeText ? 'body' : 'subheading';

  return (
    <View style={styles.heading}>
      <View style={styles.pills}>
        <Pill
          label={t(`facility.${isShortWindow ? 'shortTypes' : 'types'}.${facility.type}`)}
          fixedColors={{
            foreground: facilityColors.symbol,
            background: facilityColors[facility.type],
          }}
        />
        {!hasStatusWarning && <OpenStatusPill facility={facility} hasTime />}
        {facility.isRestricted && (
          <Pill tone="caution" icon="alert-circle" label={t('facility.restricted')} />
        )}
      </View>
      <Typography
        role="heading"
        variant={isNameLong ? longNameVariant : shortNameVariant}
        isBold
        language="ja">
        {facility.name}
      </Typography>
      <View style={styles.facts}>
        {!isNameLong && reading !== '' && (
          <Typography variant="caption" color="textSecondary">
            {reading}
          </Typography>
        )}
        <Typography color="primary" isBold>
          {t(`facility.detail.distanceFrom.${origin.kind}`, {
            distance: formatDistance(distanceM),
            direction: t(`common.compassPoints.${getCompassPoint(bearingDeg)}`).toLowerCase(),
          })}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    marginBottom: 2,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
