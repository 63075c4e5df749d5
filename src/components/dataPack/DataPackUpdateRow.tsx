import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';
import { useLanguage } from '@/hooks/useLanguage';
import { formatShortDate } from '@/i18n/dateFormat';
import { formatFileSize } from '@/i18n/numberFormat';

export function DataPackUpdateRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { phase, latestRelease, isPending, updateNow } = useDataPackUpdate();

  function getDescription(): string | undefined {
    if (phase === 'checking') return t('dataPack.settings.checking');
    if (phase === 'offline') return t('common.offline');
    if (latestRelease === null) return undefined;
    if (!isPending) return phase === 'idle' ? t('dataPack.settings.upToDate') : undefined;
    return t('dataPack.settings.newRelease', {
      date: formatShortDate(latestRelease.date, language),
      size: formatFileSize(latestRelease.sizeBytes),
    });
  }

  return (
    <ListRow
      icon="refresh"
      label={t(isPending ? 'dataPack.settings.updateNow' : 'dataPack.settings.checkForUpdate')}
      description={getDescription()}
      onPress={phase === 'offline' ? undefined : updateNow}
    />
  );
}
