import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useStoreSelector } from '@/redux/hooks';
import { selectHasLostNotices } from '@/redux/selectors/noticeSelectors';

/** An unreadable notice can be an order, or the end of one. The next successful fetch restores it. */
export function LostNoticeCallout(): ReactElement | null {
  const { t } = useTranslation();
  const hasLostNotices = useStoreSelector(selectHasLostNotices);
  if (!hasLostNotices) return null;

  return (
    <Callout
      tone="caution"
      title={t('common.lostNotices.title')}
      message={t('common.lostNotices.message')}
    />
  );
}
