import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataPackDownloadActions } from '@/components/dataPack/DataPackDownloadActions';
import { DataPackUpdateStatus } from '@/components/dataPack/DataPackUpdateStatus';
import { Button } from '@/components/ui/Button';
import { IconNote } from '@/components/ui/IconNote';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import { formatFileSize } from '@/i18n/numberFormat';

import { OnboardingLayout } from './OnboardingLayout';

/** The user may leave at any time: a requested download continues behind the tabs. */
export function DownloadStep(): ReactElement {
  const { t } = useTranslation();
  const pack = useDataPack();
  const { isPending, isInstalling, failure } = useDataPackUpdate();
  const { completeOnboarding } = useOnboarding();
  const outcome = pack
    ? t('onboarding.ready.title')
    : failure && t(`dataPack.failures.${failure}.title`);
  useScreenReaderAnnouncement(outcome);

  if (pack) {
    return (
      <OnboardingLayout
        step="download"
        illustration="location"
        title={t('onboarding.ready.title')}
        message={t('onboarding.ready.message')}
        actions={<Button icon="map" label={t('common.openMap')} onPress={completeOnboarding} />}>
        <IconNote
          icon="checkmark-circle"
          color="success"
          text={t('onboarding.ready.note', { size: formatFileSize(pack.sizeBytes) })}
        />
      </OnboardingLayout>
    );
  }

  const leaveLabel = t(isPending ? 'onboarding.continueToApp' : 'onboarding.later');
  return (
    <OnboardingLayout
      step="download"
      illustration="download"
      title={t('onboarding.download.title')}
      message={t(`onboarding.download.${isInstalling ? 'progressMessage' : 'message'}`)}
      actions={
        <DataPackDownloadActions
          secondaryAction={
            <Button variant="text" isCompact label={leaveLabel} onPress={completeOnboarding} />
          }
        />
      }>
      <DataPackUpdateStatus isCentered={false} />
    </OnboardingLayout>
  );
}
