import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { CompassCourse } from '@/domain/guidance/compassCourse';
import type { RelativeDirection } from '@/domain/guidance/relativeDirection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatDirection } from '@/i18n/guidanceFormat';
import { formatDistance } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

interface CompassReadoutProps {
  course: CompassCourse;
  direction: RelativeDirection | null;
  accuracyM: number | null;
}

/** The words under the dial and the distance. */
export function CompassReadout({
  course,
  direction,
  accuracyM,
}: CompassReadoutProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { mode, bearingDeg, distanceM, nextTurn } = course;
  const directionText = formatDirection(t, direction, bearingDeg);
  // With large text, one line would break inside a fact.
  const factSeparator = isLargeText ? '\n' : t('common.factSeparator');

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

  const facts: string[] = [t(`guidance.compass.modes.${mode}`)];
  if (accuracyM !== null) {
    facts.push(t('guidance.compass.accuracy', { distance: formatDistance(accuracyM) }));
  }

  return (
    <View style={styles.readout}>
      <Typography variant={isLargeText ? 'subheading' : 'heading'} style={styles.text}>
        {directionText}
      </Typography>
      {nextTurn && (
        <Typography variant="subheading" color="primary" style={styles.text}>
          {t(`guidance.compass.turns.${nextTurn.side}`, {
            distance: formatDistance(nextTurn.distanceM),
          })}
        </Typography>
      )}
      <View style={styles.facts}>
        {(isLargeText ? facts : [facts.join(factSeparator)]).map((text, index) => (
          <Typography key={index} variant="caption" color="textSecondary" style={styles.text}>
            {text}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: spacing.xxs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  text: { textAlign: 'center' },
});
