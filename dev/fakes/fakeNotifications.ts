import type { LocalNotification, NotificationService } from '@/services/notification.service';
import type { NoticeLevel } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

import { createEmitter } from './emitter';
import type { FakeDevice } from './fakeDevice';

export interface FakeNotifications extends NotificationService {
  /** Every notification that was shown, oldest first, including dismissed ones. */
  shownNotifications: LocalNotification[];
  channelNames: Partial<Record<NoticeLevel, string>>;
  /** The notifications that are still in the notification centre. */
  getDeliveredNotifications(): LocalNotification[];
  watchDeliveredNotifications(listener: () => void): Unsubscribe;
  /** A tap with no listener is kept for the next one, like the tap that launches the app. */
  tapNotification(noticeId: string | null): void;
}

export function createFakeNotifications(device: FakeDevice): FakeNotifications {
  const shownNotifications: LocalNotification[] = [];
  const channelNames = {};
  const deliveryChanges = createEmitter();
  const taps = createEmitter<string>();
  let deliveredNotifications: LocalNotification[] = [];
  let pendingNoticeId: string | null = null;

  function setDelivered(notifications: LocalNotification[]): void {
    deliveredNotifications = notifications;
    deliveryChanges.emit();
  }

  function removeDelivered(noticeId: string | null): void {
    setDelivered(deliveredNotifications.filter((delivered) => delivered.noticeId !== noticeId));
  }

  return {
    shownNotifications,
    channelNames,
    getDeliveredNotifications: () => deliveredNotifications,
    watchDeliveredNotifications: deliveryChanges.subscribe,
    configureChannels: async (names) => void Object.assign(channelNames, names),
    dismissNotification: async (noticeId) => removeDelivered(noticeId),
    dismissAllNotifications: async () => setDelivered([]),

    async showNotification(notification) {
      if (device.getState().permissions.notifications !== 'granted') return;
      shownNotifications.push(notification);
      setDelivered([...deliveredNotifications, notification]);
    },

    tapNotification(noticeId) {
      removeDelivered(noticeId);
      if (!device.getState().isForeground) device.updateState({ isForeground: true });
      if (taps.getListenerCount() === 0) pendingNoticeId = noticeId;
      else if (noticeId !== null) taps.emit(noticeId);
    },

    watchNotificationTaps(listener) {
      if (pendingNoticeId !== null) listener(pendingNoticeId);
      pendingNoticeId = null;
      return taps.subscribe(listener);
    },
  };
}
