import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardSources } from '@/components/hazards/HazardSources';
import { Section } from '@/components/layout/Section';
import { Callout } from '@/components/ui/Callout';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useLanguage } from '@/hooks/useLanguage';

import { CreditList } from './CreditList';

export function DataCredits(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const manifest = useDataPack()?.manifest;

  if (!manifest) {
    return (
      <Section title={t('settings.about.dataTitle')}>
        <Callout tone="neutral" message={t('settings.about.noPack')} />
      </Section>
    );
  }
  const { attributions, cityName, isSampleData, layers, version } = manifest;
  return (
    <>
      <Section title={t('settings.about.dataTitle')}>
        {isSampleData && <Callout tone="caution" message={t('settings.about.sampleData')} />}
        <CreditList
          credits={[
            { subject: t('settings.about.city'), lines: [cityName[language]] },
            { subject: t('settings.about.dataVersion'), lines: [version] },
            { subject: t('settings.about.baseMap'), lines: [attributions.baseMap] },
            { subject: t('settings.about.facilities'), lines: attributions.facilities },
          ]}
        />
      </Section>
      {layers.length > 0 && <HazardSources />}
    </>
  );
}
