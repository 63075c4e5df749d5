import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { FamilySection } from '@/components/safety/FamilySection';
import { MyStatusCard } from '@/components/safety/MyStatusCard';
import { SafetyToolsSection } from '@/components/safety/SafetyToolsSection';

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreenLayout title={t('common.tabs.Safety')}>
      <MyStatusCard />
      <FamilySection />
      <SafetyToolsSection />
    </TabScreenLayout>
  );
}
