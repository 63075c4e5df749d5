import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TRANSITION_MS = 150;

interface SwitchIndicatorProps {
  isChecked: boolean;
}

/** Only draws the state: the enclosing row is the control, which gives a larger target. */
export function SwitchIndicator({ isChecked }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) },
    ],
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: isChecked ? colors.primary : colors.controlTrack }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
