import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '@/services/share.service';

import { getFileUri } from './file.adapter';

export const shareAdapter: ShareService = {
  // expo-sharing shares only files.
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.sharedAction;
  },

  shareTextFile: (path) =>
    shareAsync(getFileUri(path), { mimeType: 'text/plain', UTI: 'public.plain-text' }),

  async copyText(text) {
    await setStringAsync(text);
  },
};
