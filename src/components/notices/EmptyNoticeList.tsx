import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { Button } from '@/components/ui/Button';
import type { NoticeList } from '@/hooks/alerts/useNoticeList';
import { useStoreSelector } from '@/redux/hooks';
import { selectHasLostNotices } from '@/redux/selectors/noticeSelectors';

const ILLUSTRATIONS = {
  empty: 'notices',
  filtered: 'history',
  offline: 'error',
  failed: 'error',
} as const;

interface EmptyNoticeListProps {
  list: NoticeList;
  onClearFilter: () => void;
}

/** It says "No notices" only after the city has answered. */
export function EmptyNoticeList({ list, onClearFilter }: EmptyNoticeListProps): ReactElement {
  const { t } = useTranslation();
  const hasLostNotices = useStoreSelector(selectHasLostNotices);
  const feedReason = list.feedStatus === 'current' ? 'empty' : list.feedStatus;
  const reason = list.hasStoredNotices ? 'filtered' : feedReason;
  if (reason === 'loading') return <LoadingIndicator message={t('alerts.list.loading')} />;
  // LostNoticeCallout, above the list, already refers to the radio.
  const isShortMessage = hasLostNotices && (reason === 'offline' || reason === 'failed');

  return (
    <IllustratedMessage
      illustration={ILLUSTRATIONS[reason]}
      title={t(`alerts.list.${reason}.title`)}
      message={
        isShortMessage
          ? t(`alerts.list.${reason}.shortMessage`)
          : t(`alerts.list.${reason}.message`)
      }>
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
