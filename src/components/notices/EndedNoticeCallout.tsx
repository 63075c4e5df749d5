import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { EndedNoticeState } from '@/types/alerts';
import type { PublishedNotice } from '@/types/api';

interface EndedNoticeCalloutProps {
  state: EndedNoticeState;
  successor: PublishedNotice | undefined;
}

export function EndedNoticeCallout({ state, successor }: EndedNoticeCalloutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = successor && {
    label: t('alerts.detail.openSuccessor'),
    onPress: () => navigation.navigate('NoticeDetail', { noticeId: successor.id }),
  };

  return (
    <Callout
      tone={state === 'superseded' ? 'caution' : 'info'}
      message={t(`alerts.detail.ended.${state}`)}
      action={action}
    />
  );
}
