import { useCurrentAreaSync } from '@/hooks/watchAreas/useCurrentAreaSync';

import { useBackgroundTasks } from './useBackgroundTasks';
import { useLiveDelivery } from './useLiveDelivery';
import { useNotificationChannels } from './useNotificationChannels';

/** Keeps notices arriving while the app is mounted, and arranges for them to arrive afterwards. */
export function useNoticeSync(): void {
  useNotificationChannels();
  useCurrentAreaSync();
  useLiveDelivery();
  useBackgroundTasks();
}
