import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { AppContent } from '@/components/common/AppContent';
import { AppProviders } from '@/components/common/AppProviders';
import { CrashView } from '@/components/common/CrashView';
import type { AppStore } from '@/redux/store';
import type { AppServices } from '@/services/appServices';
import type { NavigationRef } from '@/types/navigation';

interface AppProps {
  services: AppServices;
  store: AppStore;
  navigationRef?: NavigationRef;
}

/** The entry point supplies the services, the store and the safe-area provider. */
export function App({ services, store, navigationRef }: AppProps): ReactElement {
  return (
    <Provider store={store}>
      <AppProviders services={services}>
        <ErrorBoundary FallbackComponent={CrashView}>
          <AppContent navigationRef={navigationRef} />
        </ErrorBoundary>
      </AppProviders>
    </Provider>
  );
}
