import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius, SCREEN_INSET, spacing } from '@/theme';

import { Card } from './Card';
import { Typography } from './Typography';

/** Multiplied by the font scale, so that large text gets the full width of the screen. */
const BASE_MAX_WIDTH = 334;

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const maxWidth = BASE_MAX_WIDTH * useWindowDimensions().fontScale;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}>
        <Card style={[styles.dialog, { maxWidth }]}>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <Typography color="textSecondary">{message}</Typography>
          <View style={styles.actions}>{children}</View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: { width: '100%', padding: spacing.lg, borderRadius: radius.sheet },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
