import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { Callout } from '@/components/ui/Callout';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreenLayout title={t('settings.privacy.title')}>
      <Callout
        tone="success"
        icon="lock-closed"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.summary')}
      />
      <PrivacySection
        title={t('settings.privacy.keptTitle')}
        statements={t('settings.privacy.kept', { returnObjects: true })}
        icons={{
          records: 'people-outline',
          position: 'compass-outline',
          categories: 'options-outline',
        }}
      />
      <PrivacySection
        title={t('settings.privacy.sentTitle')}
        statements={t('settings.privacy.sent', { returnObjects: true })}
        icons={{
          token: 'key-outline',
          meshes: 'grid-outline',
          weather: 'rainy-outline',
          route: 'walk-outline',
        }}
      />
      <PrivacySection
        title={t('settings.privacy.otherTitle')}
        statements={t('settings.privacy.other', { returnObjects: true })}
        icons={{
          mapComponent: 'map-outline',
          otherApps: 'call-outline',
          deletion: 'trash-outline',
        }}
      />
    </StackScreenLayout>
  );
}
