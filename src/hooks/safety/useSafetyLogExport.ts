import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectContacts } from '@/redux/slices/familySlice';
import { selectSafetyStatuses } from '@/redux/slices/safetyStatusesSlice';
import { exportSafetyLog } from '@/redux/thunks/safetyThunks';

interface SafetyLogExport {
  hasRecords: boolean;
  exportLog: () => Promise<void>;
}

export function useSafetyLogExport(): SafetyLogExport {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const hasRecords = useStoreSelector(
    (state) => selectSafetyStatuses(state).length + selectContacts(state).length > 0,
  );

  async function exportLog(): Promise<void> {
    await dispatch(exportSafetyLog()).catch(() => showToast('error', t('safety.export.failed')));
  }

  return { hasRecords, exportLog };
}
