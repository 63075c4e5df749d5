import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBannerSubject, formatRequiredAction } from '@/i18n/alertText';
import { formatHeadline } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';

interface PriorityNoticeCalloutProps {
  notice: PublishedNotice;
}

/** Links to the notice that decides the advice, when that is not the one being read. */
export function PriorityNoticeCallout({ notice }: PriorityNoticeCalloutProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <Callout
      tone="danger"
      title={t('alerts.advice.moreUrgent')}
      message={formatRequiredAction(notice, language) ?? formatBannerSubject(notice, language)}
      action={{
        label: formatHeadline(notice, language),
        onPress: () => navigation.navigate('NoticeDetail', { noticeId: notice.id }),
      }}
    />
  );
}
