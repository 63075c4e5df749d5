import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { resolveApiBaseUrl } from '@/adapters/apiBaseUrl';
import { defineBackgroundTasks } from '@/adapters/background.adapter';
import { createNativeServices } from '@/adapters/nativeServices';
import { createAppStore } from '@/redux/store';
import { handleBackgroundFix, runBackgroundRefresh } from '@/redux/thunks/backgroundThunks';
import { createAppServices } from '@/services/appServices';

import { App } from './App';

const apiBaseUrl = resolveApiBaseUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  isDevelopment: __DEV__,
  metroHostUri: Constants.expoConfig?.hostUri,
});
const services = createAppServices(createNativeServices(), apiBaseUrl);
const store = createAppStore(services);

defineBackgroundTasks({
  onRefresh: () => store.dispatch(runBackgroundRefresh()),
  onFix: (fix) => store.dispatch(handleBackgroundFix(fix)),
});

void preventAutoHideAsync();

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, store }),
  ),
);
