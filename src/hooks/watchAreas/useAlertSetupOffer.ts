import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { updateSettings } from '@/redux/slices/settingsSlice';

/** Opens Alert Setup the first time that the tabs appear. */
export function useAlertSetupOffer(): void {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const hasSeenAlertSetup = useStoreSelector((state) => state.settings.hasSeenAlertSetup);

  useEffect(() => {
    if (hasSeenAlertSetup) return;
    dispatch(updateSettings({ hasSeenAlertSetup: true }));
    navigation.navigate('AlertSetup');
  }, [dispatch, hasSeenAlertSetup, navigation]);
}
