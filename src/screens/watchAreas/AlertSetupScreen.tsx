import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { WatchAreasSection } from '@/components/watchAreas/WatchAreasSection';
import type { RootScreenProps } from '@/types/navigation';

export function AlertSetupScreen({ navigation }: RootScreenProps<'AlertSetup'>): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreenLayout
      title={t('watchAreas.setup.title')}
      footer={<Button label={t('watchAreas.setup.done')} onPress={navigation.goBack} />}>
      <IllustratedMessage
        isCompact
        illustration="alerts"
        title={t('watchAreas.setup.heading')}
        message={t('watchAreas.setup.introduction')}
      />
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
