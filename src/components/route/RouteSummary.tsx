import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { computeRemainingDurationS } from '@/domain/guidance/routeProgress';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { getDurationParts } from '@/i18n/guidanceFormat';
import { formatDistance, getDistanceParts } from '@/i18n/numberFormat';
import { spacing } from '@/theme';
import type { WalkingRoute } from '@/types/api';

interface RouteSummaryProps {
  /** Null for the straight line, which has no walking time. */
  route: WalkingRoute | null;
  remainingM: number;
  isLoading: boolean;
}

export function RouteSummary({ route, remainingM, isLoading }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const quantities = route
    ? getDurationParts(t, computeRemainingDurationS(route, remainingM))
    : [getDistanceParts(remainingM)];
  const detail = route
    ? t('guidance.route.walkingDistance', { distance: formatDistance(remainingM) })
    : t('guidance.route.straightDistance');
  const headline = quantities.map(({ value, unit }) => `${value} ${unit}`).join(' ');

  return (
    <View style={styles.summary}>
      <View accessible role="summary" aria-label={`${headline}, ${detail}`} style={styles.texts}>
        {quantities.map(({ value, unit }) => (
          <Fragment key={unit}>
            <Typography variant={isLargeText ? 'heading' : 'title'} color="primary" language="en">
              {value}
            </Typography>
            <Typography variant="subheading" color="primary" style={styles.unit}>
              {unit}
            </Typography>
          </Fragment>
        ))}
        <Typography
          variant={isLargeText ? 'body' : 'subheading'}
          color="textSecondary"
          isBold={false}>
          {detail}
        </Typography>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xxs,
  },
  unit: { marginRight: spacing.xxs },
});
