import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { Section } from '@/components/layout/Section';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { CreditList } from '@/components/settings/CreditList';
import { DataCredits } from '@/components/settings/DataCredits';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useServices';

const FONT_CREDITS = [
  { subject: 'Noto Sans JP', lines: ['Copyright 2014–2021 Adobe', 'SIL Open Font License 1.1'] },
  { subject: 'Google Sans', lines: ['SIL Open Font License 1.1'] },
  { subject: 'Ionicons', lines: ['MIT License'] },
  { subject: 'Material Design Icons', lines: ['Apache License 2.0'] },
];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <StackScreenLayout title={t('settings.about.title')}>
      <Card>
        <IllustratedMessage
          isCompact
          illustration="location"
          title={t('common.appName')}
          message={t('settings.about.version', { version: system.getAppVersion() })}
        />
        <Divider />
        <Typography>{t('settings.about.summary')}</Typography>
      </Card>
      <Callout tone="info" message={t('settings.about.disclaimer')} />
      <DataCredits />
      <Section title={t('settings.about.fontsTitle')}>
        <CreditList credits={FONT_CREDITS} />
      </Section>
    </StackScreenLayout>
  );
}
