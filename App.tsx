import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startConnectionMonitor } from './src/api/connectionMonitor';
import { DesignSystemProvider, RootView } from './src/components';
import { ErrorBoundary } from './src/navigation/ErrorBoundary';
import { startLinkDeferral } from './src/navigation/incomingLinks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { startAccessTracking } from './src/store/accessTracking';
import { restoreAppLock, startAppLock } from './src/store/appLock';
import { restoreSession } from './src/store/sessionActions';

export interface AppProps {
  services: Services;
  /** The server's origin. It is empty in the browser, which loads the app from that origin. */
  apiBaseUrl: string;
  /** Shown under the sign-in form. */
  signInFooter?: ReactNode;
}

export function App({ services, apiBaseUrl, signInFooter }: AppProps) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(startAccessTracking, []);
  useEffect(startAppLock, []);
  useEffect(startLinkDeferral, []);
  useEffect(() => {
    void restoreSession(apiBaseUrl, services)
      .then(restoreAppLock)
      .finally(() => setIsRestored(true));
    return startConnectionMonitor();
  }, [apiBaseUrl, services]);

  return (
    <RootView>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <DesignSystemProvider>
            <ErrorBoundary>{isRestored && <RootNavigator signInFooter={signInFooter} />}</ErrorBoundary>
          </DesignSystemProvider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </RootView>
  );
}
