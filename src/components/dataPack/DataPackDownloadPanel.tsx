import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { DataPackDownloadActions } from './DataPackDownloadActions';
import { DataPackUpdateStatus } from './DataPackUpdateStatus';

/** Stands in for content that needs the pack while it is missing or damaged. */
export function DataPackDownloadPanel(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const status = useDataPackStatus() === 'damaged' ? 'damaged' : 'missing';

  return (
    <IllustratedMessage
      isCompact={isShortWindow}
      illustration={status === 'damaged' ? 'error' : 'download'}
      title={t(`dataPack.${status}.title`)}
      message={t(`dataPack.${status}.message`)}>
      <DataPackUpdateStatus />
      <DataPackDownloadActions />
    </IllustratedMessage>
  );
}
