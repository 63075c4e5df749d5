import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useStoreDispatch } from '@/redux/hooks';
import type { AppThunk } from '@/redux/store';

export type ApplyChange = (change: AppThunk, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits a saving thunk, shows its outcome and resolves to its success. */
export function useStoredChange(): ApplyChange {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  return async (change, successMessage) => {
    try {
      await dispatch(change);
      if (successMessage) showToast('success', successMessage);
      return true;
    } catch {
      showToast('error', t('common.saveFailed'));
      return false;
    }
  };
}
