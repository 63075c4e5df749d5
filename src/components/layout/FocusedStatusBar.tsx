import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

interface FocusedStatusBarProps {
  contentColor: 'light' | 'dark';
}

/** For a screen whose top edge ignores the theme: the map stays light and the compass dark. */
export function FocusedStatusBar({ contentColor }: FocusedStatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar style={contentColor} /> : null;
}
