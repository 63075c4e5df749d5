import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';

const START_LABEL_KEYS = {
  idle: 'dataPack.download',
  checking: 'dataPack.download',
  failed: 'common.retry',
  offline: 'dataPack.downloadWhenOnline',
  waitingForWifi: 'dataPack.useMobileData',
  downloading: null,
  unpacking: null,
} as const;

interface DataPackDownloadActionsProps {
  /** A text button that shares a row with "Wait for Wi-Fi". */
  secondaryAction?: ReactElement;
}

export function DataPackDownloadActions({
  secondaryAction,
}: DataPackDownloadActionsProps): ReactElement {
  const { t } = useTranslation();
  const { phase, connectionType, isPending, downloadNow, waitForWifi } = useDataPackUpdate();
  const startLabelKey = isPending && connectionType === 'none' ? null : START_LABEL_KEYS[phase];
  const canWaitForWifi =
    connectionType !== 'wifi' && phase !== 'waitingForWifi' && phase !== 'unpacking';

  return (
    <>
      {startLabelKey && (
        <Button
          icon={phase === 'failed' ? 'refresh' : 'cloud-download-outline'}
          label={t(startLabelKey)}
          isLoading={phase === 'checking' && isPending}
          onPress={downloadNow}
        />
      )}
      {(canWaitForWifi || secondaryAction) && (
        <ButtonRow>
          {canWaitForWifi && (
            <Button
              variant="text"
              isCompact
              label={t('dataPack.waitForWifi')}
              onPress={waitForWifi}
            />
          )}
          {secondaryAction}
        </ButtonRow>
      )}
    </>
  );
}
