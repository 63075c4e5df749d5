import { nanoid } from '@reduxjs/toolkit';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import type { SystemService } from '@/services/system.service';

import { ignoreFailure } from './ignoreFailure';
import { skipRepeatedValues } from './subscriptions';

/** iOS is `inactive` under a permission prompt or Control Centre, while the app is still visible. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const systemAdapter: SystemService = {
  getAppVersion: () => Constants.expoConfig?.version ?? '',

  getPreferredLanguage: () => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en'),

  isForeground: () => isForegroundState(AppState.currentState),

  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  hideSplashScreen: () => SplashScreen.hide(),

  watchForeground(listener) {
    const reportForeground = skipRepeatedValues(listener, isForegroundState(AppState.currentState));
    const subscription = AppState.addEventListener('change', (state) =>
      reportForeground(isForegroundState(state)),
    );
    return () => subscription.remove();
  },

  watchScreenReader(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },

  keepScreenAwake() {
    // Each caller has its own tag, so a closing screen does not release the next screen's lock.
    const tag = nanoid();
    const activation = activateKeepAwakeAsync(tag);
    ignoreFailure(activation);
    return () => ignoreFailure(activation.then(() => deactivateKeepAwake(tag)));
  },
};
