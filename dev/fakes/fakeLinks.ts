import type { LinkService } from '@/services/link.service';

import type { FakeDevice } from './fakeDevice';

export interface FakeLinks extends LinkService {
  /** `tel:`, `sms:` and web URLs, in order. */
  openedUrls: string[];
}

export function createFakeLinks(device: FakeDevice, onOpen?: (url: string) => void): FakeLinks {
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    if (!device.getState().canOpenLinks) throw new Error(`no app can open "${url}"`);
    openedUrls.push(url);
    onOpen?.(url);
  }

  return {
    openedUrls,
    dialPhoneNumber: (digits) => openUrl(`tel:${digits}`),
    composeSms: (digits) => openUrl(`sms:${digits}`),
    openWebPage: openUrl,
  };
}
