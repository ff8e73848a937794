import {
  NavigationContainerRefContext,
  StackActions,
  usePreventRemoveContext,
  type NavigationHelpers,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ROUTES } from './routes';
import { getRouteName, getSectionScreenName, getVisibleRoute } from './sections';
import type { RouteName, SectionName } from './types';
import { useVisibleMenu } from './visibleMenu';

export interface TabNavigatorProps {
  state: TabNavigationState<ParamListBase>;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch'> & { navigate(screenName: string): void };
}

/** What the tab navigator passes to its `layout`. */
export interface TabLayoutProps extends TabNavigatorProps {
  descriptors: Record<string, { render(): ReactElement }>;
  children: ReactNode;
}

/** The functions keep their identity between renders. */
export interface SectionControls {
  /** The section that the sidebar and the tab bar mark as current. */
  activeSection: RouteName;
  hidesTabBar: boolean;
  openSection(section: SectionName): void;
  /** Runs `action`, unless a changed form is open; that form then asks whether to discard its changes. */
  leaveScreen(action: () => void): void;
}

export function useSectionControls({ state, navigation }: TabNavigatorProps): SectionControls {
  const { preventedRoutes } = usePreventRemoveContext();
  const container = useContext(NavigationContainerRefContext);
  const { sections } = useVisibleMenu();
  const focusedScreen = state.routes[state.index];
  const visibleRouteName = getVisibleRoute(state).name;
  const { parent, hidesTabBar = false } = ROUTES[visibleRouteName];

  /** Returns false when the stack is already on its first screen. */
  function popToFirstScreen(screenName: string): boolean {
    // Only the container's state has the key of a stack that was opened from a URL.
    const stack = container?.getRootState()?.routes.find(route => route.name === screenName)?.state;
    if (!stack?.index) {
      return false;
    }
    navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
    return true;
  }

  const leaveScreen = useLatestCallback((action: () => void) => {
    const hasChangedForm = preventedRoutes[focusedScreen.key]?.preventRemove;
    if (!hasChangedForm || !popToFirstScreen(focusedScreen.name)) {
      action();
    }
  });

  const openSection = useLatestCallback((section: SectionName) => {
    const screenName = getSectionScreenName(section);
    leaveScreen(() => {
      popToFirstScreen(screenName);
      navigation.navigate(screenName);
    });
  });

  const activeSection =
    sections.find(section => section === visibleRouteName) ??
    sections.find(section => section === parent) ??
    getRouteName(focusedScreen.name);
  return { activeSection, hidesTabBar, openSection, leaveScreen };
}
