import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

interface ScrollEdgeProps {
  isVisible: boolean;
}

/** Precedes a scroll view and takes no height: the hairline that scrolled content fades under. */
export function ScrollEdge({ isVisible }: ScrollEdgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (!isVisible) return null;

  return (
    <View testID="scroll-edge" style={styles.anchor}>
      <View style={styles.edge}>
        <Divider />
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={styles.fade}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, pointerEvents: 'none' },
  edge: { position: 'absolute', top: 0, left: 0, right: 0 },
  fade: { height: spacing.xs },
});
