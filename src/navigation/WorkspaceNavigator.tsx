import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform, StatusBar } from 'react-native';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useOrganization } from '../hooks/useOrganization';
import { useAutomaticReplay } from '../screens/drafts/useDraftReplay';
import { CONTAINER_OPTIONS } from './containerOptions';
import { createLinking, getSectionState, getStateForPath } from './linking';
import { MainNavigator } from './MainNavigator';
import { usePendingPath } from './organizationLink';
import { ROUTE_NAMES, ROUTES } from './routes';
import { preloadScreens } from './screenLoader';
import { canOpenRoute, useVisibleMenu } from './visibleMenu';

const PRELOAD_DELAY_MS = 5000;

/** A browser fetches the other screens' code once the first has settled, so that they also open offline. */
function useScreenPreloading(): void {
  const { permissions } = useOrganization();
  const { isOnline } = useConnectionStatus();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOnline) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const names = ROUTE_NAMES.filter(name => canOpenRoute(name, permissions));
      void preloadScreens(names.map(name => ROUTES[name].load));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [permissions, isOnline]);
}

/** The screens of one organization. With `opensUrl` false, it starts on the first section whatever the URL. */
export function WorkspaceNavigator({ opensUrl }: { opensUrl: boolean }) {
  const { sections } = useVisibleMenu();
  const linking = useMemo(() => createLinking(sections), [sections]);
  const pendingPath = usePendingPath();
  const defaultState = opensUrl ? undefined : getSectionState(sections[0]);
  useScreenPreloading();
  useAutomaticReplay();
  return (
    <NavigationContainer
      {...CONTAINER_OPTIONS}
      linking={linking}
      initialState={pendingPath ? getStateForPath(pendingPath, sections) : defaultState}
    >
      <StatusBar barStyle="light-content" />
      <MainNavigator />
    </NavigationContainer>
  );
}
