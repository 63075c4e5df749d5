import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { CompassRose, DIAL_VIEW_BOX } from './CompassRose';

const MIN_DIAL_SIZE = 132;
const MAX_DIAL_SIZE = 336;
const ARROW_PATH = 'M0 -88 L58 66 L0 34 L-58 66 Z';
const CHECK_MARK_PATH = 'M-44 2 L-14 32 L46 -30';

interface CompassDialProps {
  headingDeg: SharedValue<number>;
  bearingDeg: SharedValue<number>;
  hasArrived: boolean;
}

/** Takes the height that the rest of the screen leaves. */
export function CompassDial({
  headingDeg,
  bearingDeg,
  hasArrived,
}: CompassDialProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, setSize] = useState(MIN_DIAL_SIZE);
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg.get() - headingDeg.get()}deg` }],
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.max(MIN_DIAL_SIZE, Math.min(layout.width, layout.height, MAX_DIAL_SIZE)));
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.dial, { width: size, height: size }]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, roseStyle]}>
          <CompassRose />
        </Animated.View>
        {hasArrived ? (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
              <Circle r={96} fill={colors.success} />
              <Path
                d={CHECK_MARK_PATH}
                fill="none"
                stroke={colors.background}
                strokeWidth={18}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        ) : (
          <Animated.View
            accessible
            role="img"
            aria-label={t('guidance.compass.arrow')}
            style={[StyleSheet.absoluteFill, arrowStyle]}>
            <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
              <Path
                d={ARROW_PATH}
                fill={colors.text}
                stroke={colors.text}
                strokeWidth={12}
                strokeLinejoin="round"
              />
            </Svg>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minWidth: MIN_DIAL_SIZE,
    minHeight: MIN_DIAL_SIZE,
    marginVertical: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the dial's size does not feed back into the measured area.
  dial: { position: 'absolute', overflow: 'hidden' },
});
