import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.surface, boxShadow: shadows.floating },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
});
