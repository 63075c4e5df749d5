import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LanguageContext } from '@/hooks/useLanguage';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import { I18N_INSTANCES } from '@/i18n';
import { useStoreSelector } from '@/redux/hooks';
import type { AppServices } from '@/services/appServices';
import { darkTheme, lightTheme } from '@/theme';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const language = useStoreSelector((state) => state.settings.language);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <LanguageContext value={language}>
            <I18nextProvider i18n={I18N_INSTANCES[language]}>{children}</I18nextProvider>
          </LanguageContext>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
