import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { MESSAGE_BOARD_PHONE_NUMBER, MESSAGE_BOARD_URL } from '@/constants/publicServices';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useServices } from '@/hooks/useServices';

/** Each action resolves to whether the other app opened, and shows an alternative if it did not. */
interface MessageBoard {
  openWebBoard: () => Promise<boolean>;
  dialVoiceBoard: () => Promise<boolean>;
}

export function useMessageBoard(): MessageBoard {
  const { t } = useTranslation();
  const { links } = useServices();
  const callPhoneNumber = usePhoneCall();

  async function openWebBoard(): Promise<boolean> {
    try {
      await links.openWebPage(MESSAGE_BOARD_URL);
      return true;
    } catch {
      showToast('error', t('safety.messageBoard.openFailed', { url: MESSAGE_BOARD_URL }));
      return false;
    }
  }

  return { openWebBoard, dialVoiceBoard: () => callPhoneNumber(MESSAGE_BOARD_PHONE_NUMBER) };
}
