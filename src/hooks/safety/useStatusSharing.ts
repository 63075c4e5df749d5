import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import { composeStatusText } from '@/i18n/safetyText';
import { saveStatus } from '@/redux/thunks/safetyThunks';
import type { SafetyStatus } from '@/types/safety';

/** Returns a function that opens the share sheet and, unless it is dismissed, stores `sharedAt`. */
export function useStatusSharing(): (record: SafetyStatus) => Promise<void> {
  const { t } = useTranslation();
  const { share } = useServices();
  const language = useLanguage();
  const pack = useDataPack();
  const applyChange = useStoredChange();

  return async (record) => {
    const address = pack?.facilityIndex.facilitiesById.get(record.facilityId ?? '')?.address;
    try {
      const isShared = await share.shareText(composeStatusText(record, language, address));
      if (isShared)
        await applyChange(saveStatus({ ...record, sharedAt: new Date().toISOString() }));
    } catch {
      showToast('error', t('common.shareFailed'));
    }
  };
}
