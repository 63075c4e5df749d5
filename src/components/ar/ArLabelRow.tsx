import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { computeViewOffset } from '@/domain/guidance/arLabels';
import { radius } from '@/theme';
import { arColors } from '@/theme/guidanceColors';

export const STEM_HEIGHT = 16;

const ROW_CHANGE_TIMING = { duration: 150 };
const DOT_SIZE = 8;
/** Used until the label's first layout. */
const ESTIMATED_LABEL_WIDTH = 200;

interface ArLabelRowProps {
  headingDeg: SharedValue<number>;
  bearingDeg: number;
  /** The distance from the bottom of the field. */
  rowOffset: number;
  rowWidth: number;
  minLabelHeight: number;
  onLabelHeightChange?: (height: number) => void;
  children: ReactNode;
}

/**
 * Slides a label along its row on the UI thread. The stem marks the bearing. The label travels
 * less far than the stem, so that it is still whole at the edge of the view.
 */
export function ArLabelRow({
  headingDeg,
  bearingDeg,
  rowOffset,
  rowWidth,
  minLabelHeight,
  onLabelHeightChange,
  children,
}: ArLabelRowProps): ReactElement {
  const [labelWidth, setLabelWidth] = useState(ESTIMATED_LABEL_WIDTH);
  const maxLabelOffset = (rowWidth - labelWidth) / 2;
  const maxStemOffset = rowWidth / 2 - radius.card;

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-rowOffset, ROW_CHANGE_TIMING) }],
  }));
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(computeViewOffset(headingDeg.get(), bearingDeg)) <= 1 ? 1 : 0,
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: computeViewOffset(headingDeg.get(), bearingDeg) * maxLabelOffset }],
  }));
  const stemStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: computeViewOffset(headingDeg.get(), bearingDeg) * maxStemOffset }],
  }));

  function handleLabelLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLabelWidth(layout.width);
    onLabelHeightChange?.(layout.height);
  }

  return (
    <Animated.View style={[styles.row, rowStyle, visibilityStyle]}>
      <Animated.View
        style={[styles.label, { minHeight: minLabelHeight }, labelStyle]}
        onLayout={handleLabelLayout}>
        {children}
      </Animated.View>
      <Animated.View style={[styles.stem, stemStyle]}>
        <View style={styles.line} />
        <View style={styles.dot} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  label: { maxWidth: '100%' },
  stem: { height: STEM_HEIGHT, alignItems: 'center', paddingBottom: 2 },
  line: { flex: 1, width: 2, backgroundColor: arColors.stem },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: arColors.stem,
    boxShadow: arColors.stemShadow,
  },
});
