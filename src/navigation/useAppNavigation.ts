import { useNavigation } from '@react-navigation/native';
import { useOrganization } from '../hooks/useOrganization';
import type { AppNavigation, RouteName } from './types';
import { canOpenRoute } from './visibleMenu';

/** The typed navigation object, for a component that does not receive the screen's props. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a test of whether the member may open a route, so that a link to it can be left out. */
export function useCanOpenRoute(): (name: RouteName) => boolean {
  const { permissions } = useOrganization();
  return name => canOpenRoute(name, permissions);
}
