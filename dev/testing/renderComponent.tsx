import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { setHasNetwork } from '../../src/api/connectionStatus';
import { DesignSystemProvider } from '../../src/components';
import { DESKTOP_WINDOW, PHONE_WINDOW } from './windowSizes';

/** Renders a design system part with its providers, but without navigation, a session or a server. */
export function renderComponent(element: ReactElement, { isWide = false, isOnline = true } = {}) {
  Dimensions.set({ window: isWide ? DESKTOP_WINDOW : PHONE_WINDOW });
  setHasNetwork(isOnline);
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  function Providers({ children }: PropsWithChildren) {
    return (
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <DesignSystemProvider>{children}</DesignSystemProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
