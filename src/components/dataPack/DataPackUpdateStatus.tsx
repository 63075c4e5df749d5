import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { IconNote } from '@/components/ui/IconNote';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';
import { formatFileSize } from '@/i18n/numberFormat';

import { DataPackProgress } from './DataPackProgress';

interface DataPackUpdateStatusProps {
  /** Centres the download size, which usually stands above a full-width button. */
  isCentered?: boolean;
}

/** The size of the download, its progress, or the reason why it is not running. */
export function DataPackUpdateStatus({
  isCentered = true,
}: DataPackUpdateStatusProps): ReactElement {
  const { t } = useTranslation();
  const { phase, failure, latestRelease, isPending, isInstalling } = useDataPackUpdate();

  if (isInstalling) return <DataPackProgress />;
  if (phase === 'waitingForWifi') {
    return (
      <Callout
        tone="info"
        icon="wifi"
        title={t('dataPack.waitingForWifi.title')}
        message={t('dataPack.waitingForWifi.message')}
      />
    );
  }
  if (phase === 'offline') {
    return (
      <Callout
        tone="caution"
        icon="cloud-offline"
        title={t('dataPack.offline.title')}
        message={t(isPending ? 'dataPack.offline.pendingMessage' : 'dataPack.offline.message')}
      />
    );
  }
  if (failure !== null) {
    return (
      <Callout
        tone="danger"
        title={t(`dataPack.failures.${failure}.title`)}
        message={t(`dataPack.failures.${failure}.message`)}
      />
    );
  }

  const message = latestRelease
    ? t('dataPack.downloadSize', { size: formatFileSize(latestRelease.sizeBytes) })
    : t('dataPack.unknownDownloadSize');
  return <IconNote icon="download" text={message} isCentered={isCentered} />;
}
