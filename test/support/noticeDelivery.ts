import { selectActiveNotices } from '@/redux/selectors/noticeSelectors';

import type { TestProcess } from '../createTestStore';
import type { TestPhone } from './createTestPhone';

/** Across all processes of the phone, oldest first. */
export function getNotifiedIds({ fakes }: TestPhone) {
  return fakes.notifications.shownNotifications.map(({ noticeId }) => noticeId);
}

export function getListedIds({ store }: TestProcess) {
  return store
    .getState()
    .notices.items.map(({ id }) => id)
    .sort();
}

export function getActiveIds({ store }: TestProcess) {
  return selectActiveNotices(store.getState(), Date.now()).map(({ id }) => id);
}

export async function listStorageKeys({ fakes }: TestPhone, keyPrefix: string) {
  return (await fakes.storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
