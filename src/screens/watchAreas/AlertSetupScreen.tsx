import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Typography } from '@/components/ui/Typography';
import { WatchAreasSection } from '@/components/watchAreas/WatchAreasSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

export function AlertSetupScreen({ navigation }: RootScreenProps<'AlertSetup'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <StackScreenLayout
      title={t('watchAreas.setup.title')}
      footer={<Button label={t('watchAreas.setup.done')} onPress={navigation.goBack} />}>
      {/* With large text, the introduction would push every control out of view. */}
      {!isLargeText && (
        <View style={styles.introduction}>
          <Illustration name="alerts" size={72} />
          <Typography isBold style={styles.introductionText}>
            {t('watchAreas.setup.introduction')}
          </Typography>
        </View>
      )}
      <Callout
        tone="caution"
        icon="time"
        title={t('watchAreas.setup.delayTitle')}
        message={t('watchAreas.setup.delayMessage')}
      />
      <WatchAreasSection />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
