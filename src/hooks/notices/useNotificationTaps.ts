import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/redux/hooks';

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const areNoticesLoaded = useStoreSelector((state) => state.notices.isLoaded);

  useEffect(() => {
    // The service holds the tap that launched the app until there is a notice to open.
    if (!areNoticesLoaded) return undefined;
    return notifications.watchNotificationTaps((noticeId) =>
      navigation.navigate('NoticeDetail', { noticeId }),
    );
  }, [areNoticesLoaded, navigation, notifications]);
}
