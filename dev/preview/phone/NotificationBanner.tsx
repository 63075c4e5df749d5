import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';

import type { LocalNotification } from '@/services/notification.service';

import type { FakeNotifications } from '../../fakes/fakeNotifications';

const BANNER_DURATION_MS = 8_000;

interface NotificationBannerProps {
  notifications: FakeNotifications;
  /** Keeps the banner until it is tapped, as on a lock screen. */
  isPersistent: boolean;
  topInset: number;
}

export function NotificationBanner({
  notifications,
  isPersistent,
  topInset,
}: NotificationBannerProps): ReactElement | null {
  const latest = useSyncExternalStore(notifications.watchDeliveredNotifications, () =>
    notifications
      .getDeliveredNotifications()
      .find((delivered) => delivered === notifications.shownNotifications.at(-1)),
  );
  const [expired, setExpired] = useState<LocalNotification>();

  useEffect(() => {
    const timer = setTimeout(() => setExpired(latest), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (latest === undefined || (latest === expired && !isPersistent)) return null;
  return (
    <aside className="notification-banner" style={{ top: topInset + 4 }} aria-label="Notification">
      <button type="button" onClick={() => notifications.tapNotification(latest.noticeId)}>
        <small>Shirube</small>
        <strong>{latest.title}</strong>
        <span>{latest.body}</span>
      </button>
    </aside>
  );
}
