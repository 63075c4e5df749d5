import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { FeedStatus } from '@/hooks/alerts/useNoticeList';

interface FeedWarningProps {
  feedStatus: FeedStatus;
  onRetry: () => void;
}

/** Says when the stored list may be incomplete. */
export function FeedWarning({ feedStatus, onRetry }: FeedWarningProps): ReactElement | null {
  const { t } = useTranslation();

  if (feedStatus === 'offline') {
    return (
      <Callout tone="caution" icon="cloud-offline" message={t('alerts.list.offlineWarning')} />
    );
  }
  if (feedStatus !== 'failed') return null;
  return (
    <Callout
      tone="caution"
      message={t('alerts.list.failedWarning')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
