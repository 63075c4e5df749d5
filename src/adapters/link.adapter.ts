import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinkService } from '@/services/link.service';

export const linkAdapter: LinkService = {
  async dialPhoneNumber(digits) {
    const url = `tel:${encodeURIComponent(digits)}`;
    try {
      await openURL(url);
    } catch (error) {
      // iOS asks before it dials, and can report the user's Cancel as a failure.
      const isCancelled = Platform.OS === 'ios' && (await canOpenURL(url));
      if (!isCancelled) throw error;
    }
  },

  async composeSms(digits) {
    await openURL(`sms:${encodeURIComponent(digits)}`);
  },

  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};
