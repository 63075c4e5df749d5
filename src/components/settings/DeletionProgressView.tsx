import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useTheme } from '@/hooks/useTheme';

/** Replaces every screen while Delete all data runs. */
export function DeletionProgressView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const title = t('settings.deleteAll.progress');

  return (
    <ScreenContainer>
      <View style={{ height: insets.top }} />
      <ScrollContent bottomInset={insets.bottom}>
        <IllustratedMessage
          illustration="deletion"
          title={title}
          message={t('settings.deleteAll.progressMessage')}>
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={title}
            size="large"
            color={colors.primary}
          />
        </IllustratedMessage>
      </ScrollContent>
    </ScreenContainer>
  );
}
