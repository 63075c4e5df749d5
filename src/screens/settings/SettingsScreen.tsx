import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataPackSettingsSection } from '@/components/dataPack/DataPackSettingsSection';
import { Section } from '@/components/layout/Section';
import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { DeleteAllDataButton } from '@/components/settings/DeleteAllDataButton';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { ReadinessCard } from '@/components/settings/ReadinessCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { NotificationCategoriesSection } from '@/components/watchAreas/NotificationCategoriesSection';
import { WatchAreasSection } from '@/components/watchAreas/WatchAreasSection';
import type { TabScreenProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreenLayout title={t('common.tabs.Settings')}>
      <ReadinessCard />
      <WatchAreasSection />
      <NotificationCategoriesSection />
      <LanguageSection />
      <DataPackSettingsSection />
      <Section title={t('settings.appSection')}>
        <ListCard>
          <ListRow
            icon="information-circle-outline"
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="lock-closed-outline"
            label={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <DeleteAllDataButton />
    </TabScreenLayout>
  );
}
