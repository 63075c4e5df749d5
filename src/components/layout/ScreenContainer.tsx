import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface ScreenContainerProps {
  children: ReactNode;
}

/** Shrinks above the keyboard. An edge-to-edge Android window does not resize by itself. */
export function ScreenContainer({ children }: ScreenContainerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
