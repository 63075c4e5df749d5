import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { ThemeContext } from '@/hooks/useTheme';
import { SCREEN_INSET, spacing } from '@/theme';
import { compassColors, guidanceTheme } from '@/theme/guidanceColors';

import { VoiceSwitch } from './VoiceSwitch';

interface CompassLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

export function CompassLayout({ footer, children }: CompassLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ThemeContext value={guidanceTheme}>
      <FocusedStatusBar contentColor="light" />
      <LinearGradient colors={compassColors.backgroundGradient} style={styles.screen}>
        <StackHeader title={t('guidance.compass.title')} action={<VoiceSwitch />} />
        <ScrollContent bottomInset={0}>{children}</ScrollContent>
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          {footer}
        </View>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_INSET, paddingTop: spacing.xxs },
});
