import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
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
      onRequestClose={onCancel}>
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <Typography color="textSecondary">{message}</Typography>
          <View style={styles.actions}>
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
            <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          </View>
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
