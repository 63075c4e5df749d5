import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Typography } from '@/components/ui/Typography';
import { COMPASS_POINTS, type CompassPoint, normalizeAngle } from '@/domain/geo/angles';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

const SECTOR_DEG = 360 / COMPASS_POINTS.length;
/** At 100% text. Only this part of a sector grows with the text. */
const COMPASS_LABEL_WIDTH = 36;
const COMPASS_LABEL_GAP = 60;
/** A full turn with two more points at each end, so that the strip is filled across north. */
const STRIP_POINTS = [
  ...COMPASS_POINTS.slice(-2),
  ...COMPASS_POINTS,
  ...COMPASS_POINTS.slice(0, 3),
];
/** The bearing of the middle entry of `STRIP_POINTS`. */
const STRIP_CENTER_DEG = 180;
/** The points fade out toward both ends, where the strip would otherwise cut a letter. */
const FADE_LOCATIONS = [0.03, 0.22, 0.78, 0.97] as const;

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
  const sectorWidth = COMPASS_LABEL_WIDTH * useWindowDimensions().fontScale + COMPASS_LABEL_GAP;
  const stripStyle = [styles.strip, { backgroundColor: colors.background }];
  const slidingStyle = useAnimatedStyle(() => {
    const offsetDeg = STRIP_CENTER_DEG - normalizeAngle(headingDeg.get());
    return { transform: [{ translateX: (offsetDeg / SECTOR_DEG) * sectorWidth }] };
  });

  if (!compassPoint) {
    return (
      <View style={stripStyle}>
        <Typography role="heading" variant="subheading">
          {t('guidance.ar.title')}
        </Typography>
      </View>
    );
  }

  const label = t('guidance.ar.facing', {
    compassPoint: t(`common.compassPoints.${compassPoint}`),
  });
  const transparentColor = `${colors.background}00`;
  const tick = <View style={[styles.tick, { backgroundColor: colors.textSecondary }]} />;

  return (
    <View accessible role="heading" aria-label={label} style={stripStyle}>
      <Animated.View aria-hidden style={[styles.sectors, slidingStyle]}>
        {STRIP_POINTS.map((point, index) => (
          <View key={index} style={[styles.sector, { width: sectorWidth }]}>
            {tick}
            <Typography
              variant="subheading"
              isBold={point === compassPoint}
              color={point === compassPoint ? 'text' : 'textSecondary'}
              style={styles.label}>
              {t(`common.shortCompassPoints.${point}`)}
            </Typography>
            {tick}
          </View>
        ))}
      </Animated.View>
      <LinearGradient
        colors={[colors.background, transparentColor, transparentColor, colors.background]}
        locations={FADE_LOCATIONS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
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
    paddingVertical: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  sectors: { flexDirection: 'row', justifyContent: 'center' },
  sector: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xxs },
  label: { flex: 1, textAlign: 'center' },
  tick: { width: 3, height: 3, borderRadius: radius.full },
  centerMark: { position: 'absolute', bottom: 0, width: 3, height: spacing.xs },
});
