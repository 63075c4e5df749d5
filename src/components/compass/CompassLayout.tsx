import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadingScrollView } from '@/components/layout/FadingScrollView';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { StackHeader } from '@/components/layout/StackHeader';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { ThemeContext } from '@/hooks/useTheme';
import { SCREEN_INSET, spacing } from '@/theme';
import { compassColors, guidanceTheme } from '@/theme/guidanceColors';

import { VoiceSwitch } from './VoiceSwitch';

/** The gradient ends above the footer, so that the content can fade into one flat colour. */
const GRADIENT_LOCATIONS = [0, 0.85] as const;

interface CompassLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

export function CompassLayout({ footer, children }: CompassLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();

  return (
    <ThemeContext value={guidanceTheme}>
      <FocusedStatusBar contentColor="light" />
      <LinearGradient
        colors={compassColors.backgroundGradient}
        locations={GRADIENT_LOCATIONS}
        style={styles.screen}>
        <StackHeader title={t('guidance.compass.title')} action={<VoiceSwitch />} />
        <FadingScrollView
          fadeColor={compassColors.backgroundGradient[1]}
          gap={isShortWindow ? spacing.xs : spacing.sm}
          isFullHeight>
          {children}
        </FadingScrollView>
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
