import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

/** Also runs during onboarding: Android 13 asks for permission only once a channel exists. */
export function useNotificationChannels(): void {
  const { notifications } = useServices();
  const { t } = useTranslation();

  useEffect(() => {
    const channelNames = t('notices.channels', { returnObjects: true });
    // After a failure, Android uses the channels of an earlier launch or its fallback channel.
    notifications.configureChannels(channelNames).catch(() => undefined);
  }, [notifications, t]);
}
