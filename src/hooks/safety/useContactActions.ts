import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useServices } from '@/hooks/useServices';
import type { FamilyContact } from '@/types/safety';

import { useMessageBoard } from './useMessageBoard';

export type ContactMethod = 'call' | 'sms' | 'webBoard' | 'voiceBoard';

interface ContactActionHandlers {
  isBoardDialogVisible: boolean;
  isNumberCopied: boolean;
  openBoardDialog: () => Promise<void>;
  closeBoardDialog: () => void;
  /** Opens the other app, and leaves the check-log form for the user's return. */
  checkOnContact: (method: ContactMethod) => Promise<void>;
}

export function useContactActions({ id, phone }: FamilyContact): ContactActionHandlers {
  const { t } = useTranslation();
  const { links, share } = useServices();
  const navigation = useNavigation();
  const callPhoneNumber = usePhoneCall();
  const { openWebBoard, dialVoiceBoard } = useMessageBoard();
  const [isBoardDialogVisible, setIsBoardDialogVisible] = useState(false);
  const [isNumberCopied, setIsNumberCopied] = useState(false);

  async function composeSms(): Promise<boolean> {
    try {
      await links.composeSms(phone);
      return true;
    } catch {
      showToast('error', t('safety.family.smsFailed', { phoneNumber: phone }));
      return false;
    }
  }

  const openers: Record<ContactMethod, () => Promise<boolean>> = {
    call: () => callPhoneNumber(phone),
    sms: composeSms,
    webBoard: openWebBoard,
    voiceBoard: dialVoiceBoard,
  };

  return {
    isBoardDialogVisible,
    isNumberCopied,
    closeBoardDialog: () => setIsBoardDialogVisible(false),

    // The message board has no URL parameter for a phone number, so the user pastes it.
    async openBoardDialog() {
      const [copyResult] = await Promise.allSettled([share.copyText(phone)]);
      setIsNumberCopied(copyResult.status === 'fulfilled');
      setIsBoardDialogVisible(true);
    },

    async checkOnContact(method) {
      const isOpened = await openers[method]();
      // Not earlier: iOS cannot present its browser from a modal that is being dismissed.
      setIsBoardDialogVisible(false);
      if (isOpened) navigation.navigate('CheckLogForm', { contactId: id });
    },
  };
}
