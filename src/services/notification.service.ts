import type { NoticeLevel } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

export interface LocalNotification {
  /** Null for the test notification, which opens no notice. */
  noticeId: string | null;
  title: string;
  body: string;
  /** Selects the Android channel and the iOS interruption level. */
  level: NoticeLevel;
}

export interface NotificationService {
  /** Creates or renames the Android channels. The names are shown in system settings. */
  configureChannels(channelNames: Record<NoticeLevel, string>): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(noticeId: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  watchNotificationTaps(listener: (noticeId: string) => void): Unsubscribe;
}
