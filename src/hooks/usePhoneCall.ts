import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';

import { useServices } from './useServices';

/** Returns a function that opens the dialler, or shows the number when the device cannot call. */
export function usePhoneCall(): (digits: string) => Promise<boolean> {
  const { links } = useServices();
  const { t } = useTranslation();

  return async (digits) => {
    try {
      await links.dialPhoneNumber(digits);
      return true;
    } catch {
      showToast('error', t('common.callFailed', { phoneNumber: digits }));
      return false;
    }
  };
}
