import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

import { IllustratedMessage } from './IllustratedMessage';

/** The store lives above the error boundary, so a restart remounts the screens and loses no data. */
export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <ScreenContainer>
      <View style={{ height: insets.top }} />
      <ScrollContent bottomInset={insets.bottom}>
        <IllustratedMessage
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button icon="refresh" label={t('common.crash.restart')} onPress={resetErrorBoundary} />
        </IllustratedMessage>
      </ScrollContent>
    </ScreenContainer>
  );
}
