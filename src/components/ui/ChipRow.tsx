import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's own ScrollView loses the gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { useTheme } from '@/hooks/useTheme';
import { SCREEN_INSET, spacing } from '@/theme';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

interface ChipRowProps {
  /** The colour behind the row. */
  fadeColor?: 'background' | 'surface';
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolls sideways inside a parent that has the screen inset. Chips fade out over that inset. */
export function ChipRow({ fadeColor = 'background', children, ref }: ChipRowProps): ReactElement {
  const { colors } = useTheme();
  const fadeColors = [colors[fadeColor], `${colors[fadeColor]}00`] as const;

  return (
    <View style={styles.row}>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <LinearGradient
        colors={fadeColors}
        start={LEFT_EDGE}
        end={RIGHT_EDGE}
        style={[styles.fade, styles.leftFade]}
      />
      <LinearGradient
        colors={fadeColors}
        start={RIGHT_EDGE}
        end={LEFT_EDGE}
        style={[styles.fade, styles.rightFade]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SCREEN_INSET },
  content: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: SCREEN_INSET },
  fade: { position: 'absolute', top: 0, bottom: 0, width: SCREEN_INSET, pointerEvents: 'none' },
  leftFade: { left: 0 },
  rightFade: { right: 0 },
});
