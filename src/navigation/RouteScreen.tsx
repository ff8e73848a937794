import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';
import { useContext } from 'react';
import { EmptyState, ListSkeleton, Screen } from '../components';
import { useDisplayFormats } from '../utils/displayFormats';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadFailure } from './LoadFailure';
import { useOrganizationSwitch } from './organizationLink';
import { ROUTES } from './routes';
import { ScreenFocusScope } from './ScreenFocusScope';
import { useLoadedScreen, type ScreenLoader } from './screenLoader';
import type { RouteName } from './types';
import { useCanOpenRoute } from './useAppNavigation';

interface RouteScreenProps {
  route: RouteProp<Record<string, object | undefined>>;
  navigation: unknown;
}

function LoadedScreen(props: RouteScreenProps) {
  useDisplayFormats();
  const { title, load } = ROUTES[props.route.name as RouteName];
  // `AreaRoutes` has checked each screen's props against its route.
  const { Component, hasFailed, retry } = useLoadedScreen(load as ScreenLoader<RouteScreenProps>);
  if (Component) {
    return <Component {...props} />;
  }
  return <Screen title={title}>{hasFailed ? <LoadFailure onRetry={retry} /> : <ListSkeleton />}</Screen>;
}

/** Stands in the stack for every route: checks the member's permissions, loads the screen and contains its errors. */
export function RouteScreen(props: RouteScreenProps) {
  const name = props.route.name as RouteName;
  const { title, hidesTabBar } = ROUTES[name];
  const canOpenRoute = useCanOpenRoute();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isSwitching = useOrganizationSwitch(name, props.route.params);
  if (isSwitching) {
    return null;
  }
  return (
    // Screen adds the bottom safe area when this context says that there is no tab bar.
    <BottomTabBarHeightContext.Provider value={hidesTabBar ? undefined : tabBarHeight}>
      <ScreenFocusScope>
        <ErrorBoundary renderFrame={message => <Screen title={title}>{message}</Screen>}>
          {canOpenRoute(name) ? (
            <LoadedScreen {...props} />
          ) : (
            <Screen title={title}>
              <EmptyState
                icon="lock-outline"
                tone="neutral"
                title="You don't have access"
                message="Your role doesn't include this screen. Ask an Admin if you need it."
              />
            </Screen>
          )}
        </ErrorBoundary>
      </ScreenFocusScope>
    </BottomTabBarHeightContext.Provider>
  );
}
