import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Typography } from '@/components/ui/Typography';
import { COMPASS_POINTS, type CompassPoint, normalizeAngle } from '@/domain/geo/angles';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import { arColors } from '@/theme/guidanceColors';

const SECTOR_DEG = 360 / COMPASS_POINTS.length;
const BASE_SECTOR_WIDTH = 96;
/** A full turn with two more points at each end, so that the strip is filled across north. */
const STRIP_POINTS = [
  ...COMPASS_POINTS.slice(-2),
  ...COMPASS_POINTS,
  ...COMPASS_POINTS.slice(0, 3),
];
/** The bearing of the middle entry of `STRIP_POINTS`. */
const STRIP_CENTER_DEG = 180;

interface HeadingStripProps {
  headingDeg: SharedValue<number>;
  /** Undefined while the heading is unknown. */
  compassPoint?: CompassPoint;
}

export const HeadingStrip = memo(function HeadingStrip({
  headingDeg,
  compassPoint,
}: HeadingStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sectorWidth = BASE_SECTOR_WIDTH * useWindowDimensions().fontScale;
  const slidingStyle = useAnimatedStyle(() => {
    const offsetDeg = STRIP_CENTER_DEG - normalizeAngle(headingDeg.get());
    return { transform: [{ translateX: (offsetDeg / SECTOR_DEG) * sectorWidth }] };
  });

  if (!compassPoint) {
    return (
      <View style={styles.strip}>
        <Typography role="heading" variant="subheading">
          {t('guidance.ar.title')}
        </Typography>
      </View>
    );
  }

  const label = t('guidance.ar.facing', {
    compassPoint: t(`common.compassPoints.${compassPoint}`),
  });
  const tick = <View style={[styles.tick, { backgroundColor: colors.textSecondary }]} />;

  return (
    <View accessible role="heading" aria-label={label} style={styles.strip}>
      <Animated.View aria-hidden style={[styles.sectors, slidingStyle]}>
        {STRIP_POINTS.map((point, index) => (
          <View key={index} style={[styles.sector, { width: sectorWidth }]}>
            {tick}
            <Typography
              variant="subheading"
              isBold={point === compassPoint}
              color={point === compassPoint ? 'text' : 'textSecondary'}
              style={styles.point}>
              {t(`common.shortCompassPoints.${point}`)}
            </Typography>
            {tick}
          </View>
        ))}
      </Animated.View>
      <View style={[styles.centerMark, { backgroundColor: colors.primary }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: arColors.panel,
  },
  sectors: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.xxs },
  sector: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xxs },
  point: { flex: 1, textAlign: 'center' },
  tick: { width: 3, height: 3, borderRadius: radius.full },
  centerMark: { position: 'absolute', bottom: 0, width: 3, height: spacing.xs },
});
