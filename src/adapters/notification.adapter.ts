import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTICE_LEVELS } from '@/constants/notices';
import type { NotificationService } from '@/services/notification.service';
import type { NoticeLevel } from '@/types/api';

import { ignoreFailure } from './ignoreFailure';

const { AndroidImportance, AndroidNotificationPriority } = Notifications;

interface Urgency {
  importance: Notifications.AndroidImportance;
  /** For Android 7, which has no channels. */
  priority: Notifications.AndroidNotificationPriority;
  interruptionLevel: 'active' | 'timeSensitive';
}

const NORMAL_URGENCY: Urgency = {
  importance: AndroidImportance.DEFAULT,
  priority: AndroidNotificationPriority.DEFAULT,
  interruptionLevel: 'active',
};
const HIGH_URGENCY: Urgency = {
  importance: AndroidImportance.HIGH,
  priority: AndroidNotificationPriority.HIGH,
  interruptionLevel: 'timeSensitive',
};
const URGENCY_BY_LEVEL: Record<NoticeLevel, Urgency> = {
  info: NORMAL_URGENCY,
  advisory: NORMAL_URGENCY,
  warning: HIGH_URGENCY,
  emergency: { ...HIGH_URGENCY, importance: AndroidImportance.MAX },
};

/** Android silently drops the new notifications of an app that already shows 50. */
const MAX_PRESENTED_COUNT = 20;

function dismissOldestNotifications(presentedNotifications: Notifications.Notification[]): void {
  const newestFirst = [...presentedNotifications].sort((first, second) => second.date - first.date);
  for (const { request } of newestFirst.slice(MAX_PRESENTED_COUNT)) {
    ignoreFailure(Notifications.dismissNotificationAsync(request.identifier));
  }
}

export function createNotificationAdapter(): NotificationService {
  let lastTapKey: string | null = null;

  // Without a handler nothing is shown in the foreground, which is when the push stream is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    dismissNotification: (noticeId) => Notifications.dismissNotificationAsync(noticeId),

    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

    async configureChannels(channelNames) {
      if (Platform.OS !== 'android') return;
      for (const level of NOTICE_LEVELS) {
        await Notifications.setNotificationChannelAsync(level, {
          name: channelNames[level],
          importance: URGENCY_BY_LEVEL[level].importance,
          enableVibrate: true,
        });
      }
    },

    async showNotification({ noticeId, title, body, level }) {
      const presented = await Notifications.getPresentedNotificationsAsync().catch(() => []);
      // On a full disk the app cannot record a notice, so each new process would notify again.
      if (presented.some(({ request }) => request.identifier === noticeId)) return;
      dismissOldestNotifications(presented);

      const { priority, interruptionLevel } = URGENCY_BY_LEVEL[level];
      await Notifications.scheduleNotificationAsync({
        identifier: noticeId ?? undefined,
        content: {
          title,
          body,
          priority,
          interruptionLevel,
          sound: true,
          data: noticeId === null ? {} : { noticeId },
        },
        // A trigger that names only a channel fires at once.
        trigger: { channelId: level },
      });
    },

    watchNotificationTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        // The tap that launched the app can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        const { noticeId } = notification.request.content.data ?? {};
        Notifications.clearLastNotificationResponse();
        if (tapKey !== lastTapKey && typeof noticeId === 'string') listener(noticeId);
        lastTapKey = tapKey;
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) reportTap(earlierResponse);
      return () => subscription.remove();
    },
  };
}
