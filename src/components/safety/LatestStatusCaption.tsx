import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectLatestStatus } from '@/redux/slices/safetyStatusesSlice';

export function LatestStatusCaption(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useCurrentTime();
  const record = useStoreSelector(selectLatestStatus);

  if (!record) return null;
  const savedText = t('safety.myStatus.lastSaved', {
    time: formatRecentTime(record.createdAt, language, nowMs),
    status: t(`safety.statuses.${record.status}`),
  });
  return (
    <Typography variant="caption" color="textSecondary">
      {savedText}
      {record.sharedAt === null && t('common.factSeparator') + t('safety.history.notShared')}
    </Typography>
  );
}
