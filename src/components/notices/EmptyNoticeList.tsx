import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { Button } from '@/components/ui/Button';
import type { NoticeList } from '@/hooks/alerts/useNoticeList';

const ILLUSTRATIONS = {
  empty: 'notices',
  filtered: 'history',
  offline: 'offline',
  failed: 'error',
} as const;

interface EmptyNoticeListProps {
  list: NoticeList;
  onClearFilter: () => void;
}

/** It says "No notices" only after the city has answered. */
export function EmptyNoticeList({ list, onClearFilter }: EmptyNoticeListProps): ReactElement {
  const { t } = useTranslation();
  const feedReason = list.feedStatus === 'current' ? 'empty' : list.feedStatus;
  const reason = list.hasStoredNotices ? 'filtered' : feedReason;
  if (reason === 'loading') return <LoadingIndicator message={t('alerts.list.loading')} />;

  return (
    <IllustratedMessage
      illustration={ILLUSTRATIONS[reason]}
      title={t(`alerts.list.${reason}.title`)}
      message={t(`alerts.list.${reason}.message`)}>
      {reason === 'filtered' && (
        <Button variant="secondary" label={t('alerts.list.showAll')} onPress={onClearFilter} />
      )}
      {reason === 'failed' && (
        <Button
          label={t('common.retry')}
          isLoading={list.isRefreshing}
          onPress={list.refreshList}
        />
      )}
    </IllustratedMessage>
  );
}
