import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import type { ReadinessItem } from '@/domain/readiness/readiness';
import { useServices } from '@/hooks/useServices';
import { useAppStore } from '@/redux/hooks';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { setCategoryEnabled } from '@/redux/slices/settingsSlice';
import { downloadDataPackNow } from '@/redux/thunks/dataPackThunks';
import { enablePermission, requestPermission } from '@/redux/thunks/deviceThunks';
import { refreshNotices, startLiveDelivery } from '@/redux/thunks/noticeSyncThunks';
import { enableBackgroundWatching } from '@/redux/thunks/watchAreaThunks';

interface ReadinessActions {
  fixItem: (item: ReadinessItem) => Promise<void>;
  sendTestNotification: () => Promise<void>;
}

export function useReadinessActions(): ReadinessActions {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { dispatch, getState } = useAppStore();
  const areNotificationsAllowed = (): boolean =>
    getState().device.permissions.notifications === 'granted';

  async function downloadPack(): Promise<void> {
    await dispatch(downloadDataPackNow());
    const { failure } = getState().dataPack;
    if (!selectIsOnline(getState())) showToast('error', t('dataPack.offline.pendingMessage'));
    else if (failure) showToast('error', t(`dataPack.failures.${failure}.title`));
  }

  async function enableNotifications(): Promise<void> {
    dispatch(setCategoryEnabled({ category: 'evacuation', isEnabled: true }));
    if (!areNotificationsAllowed()) await dispatch(enablePermission('notifications'));
  }

  async function contactCity(): Promise<void> {
    dispatch(startLiveDelivery());
    if (await dispatch(refreshNotices()))
      showToast('success', t('settings.readiness.contactSucceeded'));
    else showToast('error', t('settings.readiness.contactFailed'));
  }

  async function showTestNotification(): Promise<void> {
    if (!areNotificationsAllowed()) await dispatch(requestPermission('notifications'));
    if (!areNotificationsAllowed()) throw new Error('the notifications permission is not granted');
    await notifications.showNotification({
      noticeId: null,
      title: t('settings.testNotification.title'),
      body: t('settings.testNotification.body'),
      // The channel of an evacuation instruction, so that the test shows whether it is muted.
      level: 'emergency',
    });
  }

  const fixes: Record<ReadinessItem, () => Promise<void>> = {
    offlineData: downloadPack,
    notifications: enableNotifications,
    backgroundLocation: () => dispatch(enableBackgroundWatching()),
    pushConnection: contactCity,
    lastContact: contactCity,
  };

  return {
    fixItem: (item) =>
      fixes[item]().catch(() => showToast('error', t('settings.readiness.fixFailed'))),
    sendTestNotification: () =>
      showTestNotification().catch(() => showToast('error', t('settings.testNotification.failed'))),
  };
}
