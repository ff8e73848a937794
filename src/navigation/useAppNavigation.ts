import { CommonActions, useNavigation } from '@react-navigation/native';
import { useOrganization } from '../hooks/useOrganization';
import type { AppNavigation, RouteName, SectionName } from './types';
import { canOpenRoute } from './visibleMenu';

/** The typed navigation object, for a component that does not receive the screen's props. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Opens a route that is chosen at run time. `navigate` cannot type a union of more than 25 route names. */
export function navigateToSection(navigation: Pick<AppNavigation, 'dispatch'>, name: SectionName): void {
  navigation.dispatch(CommonActions.navigate(name));
}

/** Returns a test of whether the member may open a route, so that a link to it can be left out. */
export function useCanOpenRoute(): (name: RouteName) => boolean {
  const { permissions } = useOrganization();
  return name => canOpenRoute(name, permissions);
}
