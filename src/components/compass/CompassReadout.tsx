import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CompassCourse } from '@/domain/guidance/compassCourse';
import type { RelativeDirection } from '@/domain/guidance/relativeDirection';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatDirection, formatSpokenDistance } from '@/i18n/guidanceFormat';
import { formatDistance, getDistanceParts } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

const LARGE_FONT_SCALE = 1.5;

interface CompassReadoutProps {
  course: CompassCourse;
  direction: RelativeDirection | null;
  accuracyM: number | null;
  hasWarning: boolean;
}

export function CompassReadout({
  course,
  direction,
  accuracyM,
  hasWarning,
}: CompassReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  // The largest numerals would leave no room for the arrow.
  const isCompact = fontScale > LARGE_FONT_SCALE || (isShortWindow && hasWarning);
  const { mode, bearingDeg, distanceM, nextTurn } = course;
  const directionText = formatDirection(t, direction, bearingDeg);

  if (mode === 'arrived') {
    return (
      <View style={styles.readout}>
        <Typography role="heading" variant="title" color="success" style={styles.text}>
          {t('guidance.arrived')}
        </Typography>
        <Typography variant="subheading" isBold={false} style={styles.text}>
          {[formatDistance(distanceM), directionText].join(t('common.factSeparator'))}
        </Typography>
      </View>
    );
  }

  const { value, unit } = getDistanceParts(distanceM);
  const facts: string[] = [t(`guidance.compass.modes.${mode}`)];
  if (accuracyM !== null) {
    facts.push(t('guidance.compass.accuracy', { distance: formatDistance(accuracyM) }));
  }

  return (
    <View style={styles.readout}>
      <View
        accessible
        role="summary"
        aria-label={formatSpokenDistance(t, distanceM)}
        style={styles.distance}>
        <Typography variant={isCompact ? 'title' : 'display'} language="en">
          {value}
        </Typography>
        <Typography
          variant={isCompact ? 'heading' : 'title'}
          language="en">{` ${unit}`}</Typography>
      </View>
      <Typography variant="heading" style={styles.text}>
        {directionText}
      </Typography>
      {nextTurn && (
        <Typography variant="subheading" color="primary" style={styles.text}>
          {t(`guidance.compass.turns.${nextTurn.side}`, {
            distance: formatDistance(nextTurn.distanceM),
          })}
        </Typography>
      )}
      <Typography variant="caption" color="textSecondary" style={styles.text}>
        {facts.join(t('common.factSeparator'))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: spacing.xxs },
  text: { textAlign: 'center' },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
});
