import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { getCompassPoint } from '@/domain/geo/angles';
import { useRomanizedName } from '@/hooks/facilities/useRomanizedName';
import { useOpenStatusLabels } from '@/hooks/facilityStatuses/useOpenStatusLabels';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAedHoursSummary, formatSpokenAedHours } from '@/i18n/aedHoursFormat';
import { formatSuitedHazards, hasLongName } from '@/i18n/facilityFormat';
import { formatDistance } from '@/i18n/numberFormat';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { FacilityDistance } from './FacilityDistance';
import { FacilityTypeIcon } from './FacilityTypeIcon';
import { OpenStatusPill } from './OpenStatusPill';

interface FacilityRowProps extends MeasuredFacility {
  onPress: (facility: Facility) => void;
}

export const FacilityRow = memo(function FacilityRow({
  facility,
  distanceM,
  bearingDeg,
  onPress,
}: FacilityRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // With large text, icon and distance columns would leave the name only a few characters a line.
  const isSingleColumn = useIsLargeText();
  const romanizedName = useRomanizedName(facility);
  const statusLabels = useOpenStatusLabels(facility);
  const suitedHazards = formatSuitedHazards(facility, t);
  const hoursSummary = facility.aedHours && formatAedHoursSummary(facility.aedHours, language);
  const typeFacts = [t(`facility.shortTypes.${facility.type}`), hoursSummary];
  const icon = <FacilityTypeIcon type={facility.type} />;
  const distance = (
    <FacilityDistance distanceM={distanceM} bearingDeg={bearingDeg} isInline={isSingleColumn} />
  );
  // The distance is two lines tall. A romanised name fills the second, so the facts get the full width.
  const hasRomanizedName = romanizedName !== '';
  const facts = (
    <View style={styles.facts}>
      <Typography variant="caption" color="textSecondary">
        {typeFacts.filter(Boolean).join(t('common.factSeparator'))}
      </Typography>
      <OpenStatusPill facility={facility} hasTime />
      {facility.isRestricted && (
        <Pill tone="caution" icon="alert-circle" label={t('facility.restricted')} />
      )}
    </View>
  );
  const spokenFacts = [
    facility.name,
    romanizedName,
    t(`facility.types.${facility.type}`),
    formatDistance(distanceM),
    t(`common.compassPoints.${getCompassPoint(bearingDeg)}`),
    statusLabels?.statusLabel,
    statusLabels?.timeLabel,
    facility.isRestricted && t('facility.restricted'),
    suitedHazards,
    facility.aedHours && formatSpokenAedHours(facility.aedHours, language),
  ];

  return (
    <Touchable
      accessibilityLabel={spokenFacts.filter(Boolean).join(', ')}
      onPress={() => onPress(facility)}
      style={styles.row}>
      {!isSingleColumn && <View style={styles.icon}>{icon}</View>}
      <View style={styles.texts}>
        <View style={styles.columns}>
          <View style={styles.texts}>
            <Typography
              variant={hasLongName(facility) ? 'body' : 'subheading'}
              isBold
              language="ja"
              style={styles.name}>
              {facility.name}
            </Typography>
            {hasRomanizedName && <Typography variant="caption">{romanizedName}</Typography>}
            {isSingleColumn && (
              <View style={styles.iconLine}>
                {icon}
                {distance}
              </View>
            )}
            {!hasRomanizedName && facts}
          </View>
          {!isSingleColumn && distance}
        </View>
        {hasRomanizedName && facts}
        {suitedHazards !== null && (
          <Typography variant="caption" color="textSecondary">
            {suitedHazards}
          </Typography>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  icon: { paddingVertical: spacing.xxs },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
  // Aligns the baseline with that of the larger distance.
  name: { marginTop: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
});
