import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DeletionProgressView } from '@/components/settings/DeletionProgressView';
import { useServices } from '@/hooks/useServices';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useAppStore, useStoreSelector } from '@/redux/hooks';
import { FONT_ASSETS } from '@/theme/fontAssets';
import type { NavigationRef } from '@/types/navigation';

import { AppSync } from './AppSync';
import { CrashView } from './CrashView';
import { LoadingIndicator } from './LoadingIndicator';
import { ToastHost } from './ToastHost';

interface AppContentProps {
  navigationRef?: NavigationRef;
}

export function AppContent({ navigationRef }: AppContentProps): ReactElement {
  const { system } = useServices();
  const { persistence } = useAppStore();
  const [isRehydrated, setIsRehydrated] = useState(false);
  const isDeviceLoaded = useStoreSelector((state) => state.device.isLoaded);
  const isDeletingData = useStoreSelector((state) => state.device.isDeletingData);
  // After a font error the system font is used: the app must open regardless.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isRehydrated && isDeviceLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void persistence.waitForRehydration().then(() => setIsRehydrated(true));
  }, [persistence]);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return (
    <>
      <StatusBar style="auto" />
      {isRehydrated && !isDeletingData && <AppSync />}
      {isDeletingData && <DeletionProgressView />}
      {!isDeletingData && !isReady && <LoadingIndicator />}
      {!isDeletingData && isReady && (
        // The screens have their own boundary, so that alerts still arrive after one of them fails.
        <ErrorBoundary FallbackComponent={CrashView}>
          <AppNavigator navigationRef={navigationRef} />
        </ErrorBoundary>
      )}
      <ToastHost />
    </>
  );
}
