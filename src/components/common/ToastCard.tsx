import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, SCREEN_INSET, spacing } from '@/theme';

const TYPE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

export type ToastType = keyof typeof TYPE_ICONS;

interface ToastCardProps {
  type: ToastType;
  message: string | undefined;
  isVisible: boolean;
  onDismiss: () => void;
}

/** Inverts the theme's colours, so that it differs from callouts and from alert banners. */
export function ToastCard({
  type,
  message,
  isVisible,
  onDismiss,
}: ToastCardProps): ReactElement | null {
  const { colors, shadows } = useTheme();
  const isLargeText = useIsLargeText();
  if (!message) return null;

  return (
    <Touchable
      accessibilityLabel={message}
      onPress={() => onDismiss()}
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.text, boxShadow: shadows.floating }]}>
      {!isLargeText && <Icon name={TYPE_ICONS[type]} color="surface" />}
      <Typography color="surface">{message}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: SCREEN_INSET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
