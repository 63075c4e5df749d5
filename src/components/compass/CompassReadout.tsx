import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CompassCourse } from '@/domain/guidance/compassCourse';
import type { RelativeDirection } from '@/domain/guidance/relativeDirection';
import { formatDirection, formatSpokenDistance } from '@/i18n/guidanceFormat';
import { formatDistance, getDistanceParts } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

interface CompassReadoutProps {
  course: CompassCourse;
  direction: RelativeDirection | null;
  accuracyM: number | null;
  /** Uses smaller numerals, which leave more height for the dial. */
  isCompact: boolean;
  /** Puts each fact on its own line, where one line would break inside a fact. */
  isNarrow: boolean;
}

export function CompassReadout({
  course,
  direction,
  accuracyM,
  isCompact,
  isNarrow,
}: CompassReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { mode, bearingDeg, distanceM, nextTurn } = course;
  const directionText = formatDirection(t, direction, bearingDeg);
  const factSeparator = isNarrow ? '\n' : t('common.factSeparator');

  if (mode === 'arrived') {
    return (
      <View style={styles.readout}>
        <Typography role="heading" variant="title" color="success" style={styles.text}>
          {t('guidance.arrived')}
        </Typography>
        <Typography variant="subheading" isBold={false} style={styles.text}>
          {[formatDistance(distanceM), directionText].join(factSeparator)}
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
      <Typography variant={isNarrow ? 'subheading' : 'heading'} style={styles.text}>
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
        {facts.join(factSeparator)}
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
