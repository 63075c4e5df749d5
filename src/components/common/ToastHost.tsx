import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { ToastCard, type ToastType } from './ToastCard';

const VISIBILITY_MS = { success: 4_000, error: 6_000 };

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible, hide }) => (
    <ToastCard type="success" message={text1} isVisible={isVisible} onDismiss={hide} />
  ),
  error: ({ text1, isVisible, hide }) => (
    <ToastCard type="error" message={text1} isVisible={isVisible} onDismiss={hide} />
  ),
};

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  // Over the screen's title; any lower, a toast would cover the form that it reports on.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top} />;
}
