import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

import { Card } from './Card';
import { Typography } from './Typography';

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
        <Card style={styles.dialog}>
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
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: { width: '100%', maxWidth: 342, padding: spacing.xl, borderRadius: radius.sheet },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
