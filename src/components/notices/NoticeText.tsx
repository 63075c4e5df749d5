import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { getPublishedText } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';

interface NoticeTextProps {
  notice: PublishedNotice;
}

/** The text is selectable, so that it can be pasted into a translator. */
export function NoticeText({ notice }: NoticeTextProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = getPublishedText(notice, language);

  return (
    <Section
      title={t('alerts.detail.bodyTitle')}
      footnote={text.language === language ? undefined : t('alerts.detail.japaneseOnly')}>
      <Card>
        <Typography selectable variant="subheading" isBold={false} language={text.language}>
          {text.body}
        </Typography>
      </Card>
    </Section>
  );
}
