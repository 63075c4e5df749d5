import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Callout } from '@/components/ui/Callout';
import { useTheme } from '@/hooks/useTheme';
import { radius, SCREEN_INSET, spacing, type Tone } from '@/theme';

const VISIBILITY_MS = { success: 2_500, error: 6_000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { shadows } = useTheme();

  function renderToast(
    tone: Tone,
    message: string | undefined,
    isVisible: boolean,
  ): ReactElement | null {
    if (!message) return null;
    return (
      <View aria-hidden={!isVisible} style={[styles.toast, { boxShadow: shadows.floating }]}>
        <Callout tone={tone} message={message} />
      </View>
    );
  }

  const config: ToastConfig = {
    success: ({ text1, isVisible }) => renderToast('success', text1, isVisible),
    error: ({ text1, isVisible }) => renderToast('danger', text1, isVisible),
  };

  return <Toast config={config} topOffset={insets.top + spacing.xxs} />;
}

const styles = StyleSheet.create({
  // As wide as its message, so that a confirmation leaves the header's buttons uncovered.
  toast: { marginHorizontal: SCREEN_INSET, borderRadius: radius.control },
});
