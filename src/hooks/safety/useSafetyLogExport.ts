import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import type { RootState } from '@/redux/rootReducer';
import { selectContacts } from '@/redux/slices/familySlice';
import { selectSafetyStatuses } from '@/redux/slices/safetyStatusesSlice';
import { exportSafetyLog } from '@/redux/thunks/safetyThunks';

type ExportState = 'ready' | 'empty' | 'unreadable';

interface SafetyLogExport {
  exportState: ExportState;
  exportLog: () => Promise<void>;
}

function selectExportState(state: RootState): ExportState {
  const { family, safetyStatuses } = state.storageFaults;
  // A file without the unreadable records would pass for the complete log.
  if (family === 'read' || safetyStatuses === 'read') return 'unreadable';
  return selectSafetyStatuses(state).length + selectContacts(state).length > 0 ? 'ready' : 'empty';
}

export function useSafetyLogExport(): SafetyLogExport {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const exportState = useStoreSelector(selectExportState);

  async function exportLog(): Promise<void> {
    await dispatch(exportSafetyLog()).catch(() => showToast('error', t('safety.export.failed')));
  }

  return { exportState, exportLog };
}
