import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import { setHasNetwork, setServerReachable } from '../../src/api/connectionStatus';
import { clearIdempotencyKeys } from '../../src/api/idempotencyKeys';
import { getRoutePath, LINK_PREFIX } from '../../src/navigation/linking';
import { ROUTES, type RouteParams } from '../../src/navigation/routes';
import { loadScreen } from '../../src/navigation/screenLoader';
import type { RouteName } from '../../src/navigation/types';
import { SIGNED_OUT_STATE, useSessionStore } from '../../src/store/sessionStore';
import type { InMemoryServer } from '../server/InMemoryServer';
import { createTestBackend, type TestBackend, type TestBackendOptions } from './createTestBackend';
import { DESKTOP_WINDOW, PHONE_WINDOW } from './windowSizes';

export interface RenderOptions extends TestBackendOptions {
  /** Registers the area's handlers, and any delay, failure or refusal, before the first request. */
  setUp?(server: InMemoryServer, backend: TestBackend): void;
  /** The entity switcher's value: an entity ID or `consolidated`. */
  entity?: string;
  isWide?: boolean;
  isSignedIn?: boolean;
  /** The URL path that the app opens. */
  path?: string;
}

async function launchApp({ services }: TestBackend, path = '/'): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`${LINK_PREFIX}${path.slice(1)}`);
  setHasNetwork(true);
  setServerReachable(true);
  clearIdempotencyKeys();
  render(<App services={services} apiBaseUrl="" />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
}

/** Renders the whole app against the in-memory server and services, and waits for its first screen. */
export async function renderApp({ isSignedIn = true, ...options }: RenderOptions = {}) {
  const backend = createTestBackend(options);
  const { server, profile, services, auth } = backend;
  options.setUp?.(server, backend);

  const window = options.isWide ? DESKTOP_WINDOW : PHONE_WINDOW;
  Dimensions.set({ window, screen: window });
  await AsyncStorage.clear();
  useSessionStore.setState(SIGNED_OUT_STATE);
  if (isSignedIn) {
    await services.tokenStore.setRefreshToken(auth.issueTokens().refreshToken);
    const entitySelections = options.entity ? { [profile.memberships[0].orgId]: options.entity } : {};
    useSessionStore.setState({ isSignedIn, profile: JSON.parse(JSON.stringify(profile)), entitySelections });
  }
  await launchApp(backend, options.path);

  return {
    ...backend,
    /** Takes the device off the network, or puts it back. */
    setOnline: (isOnline: boolean) =>
      act(async () => {
        server.isReachable = isOnline;
        setHasNetwork(isOnline);
        setServerReachable(isOnline);
      }),
    /** Quits the app and starts it again with what it stored. */
    restartApp: (path = options.path) => {
      screen.unmount();
      return launchApp(backend, path);
    },
  };
}

/** Renders the app, signed in, on one route. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  params?: RouteParams[Name],
  options: Omit<RenderOptions, 'path'> = {},
) {
  await loadScreen(ROUTES[name].load);
  return renderApp({ ...options, path: getRoutePath(name, params) });
}
