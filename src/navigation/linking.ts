import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getInitialUrl, subscribeToLinks } from './incomingLinks';
import { ROUTE_NAMES, ROUTES, type RouteParams } from './routes';
import { getSectionScreenName, getVisibleRoute } from './sections';
import type { RouteName, SectionName } from './types';

export const LINK_PREFIX = 'ledgerspan://';

// URLs are flat, because a route can be on any section's stack.
const PATH_CONFIG = { screens: Object.fromEntries(ROUTE_NAMES.map(name => [name, ROUTES[name].path])) };

export function getRoutePath(name: RouteName, params?: object): string {
  return getPathFromState({ routes: [{ name, params }] }, PATH_CONFIG);
}

export function getRouteForPath(path: string): { name: string; params?: object; path?: string } {
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0];
  const isComplete =
    route && (ROUTES[route.name as RouteName].requiredParams ?? []).every(name => name in (route.params ?? {}));
  return isComplete ? route : { name: 'NotFound', path };
}

export function getSectionState(section: SectionName, routes: { name: string }[] = [{ name: section }]) {
  return { routes: [{ name: getSectionScreenName(section), state: { index: routes.length - 1, routes } }] };
}

export function getStateForPath(path: string, sections: SectionName[]) {
  const [firstSection] = sections;
  if (/^\/?(\?|$)/.test(path) && ROUTES[firstSection].path !== '') {
    return getSectionState(firstSection);
  }
  const route = getRouteForPath(path);
  const ownSection = sections.find(section => section === route.name);
  if (ownSection) {
    return getSectionState(ownSection, [route]);
  }
  const { parent } = ROUTES[route.name as RouteName];
  const section = sections.find(candidate => candidate === parent) ?? firstSection;
  return getSectionState(section, [{ name: section }, route]);
}

export function createLinking(sections: SectionName[]): LinkingOptions<RouteParams> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: getInitialUrl,
    subscribe: subscribeToLinks,
    getStateFromPath: path => getStateForPath(path, sections),
    getPathFromState: state => {
      const { name, params, path } = getVisibleRoute(state);
      return name === 'NotFound' && path ? path : getRoutePath(name, params);
    },
    // Without an action, a link replaces the whole navigation state.
    getActionFromState: () => undefined,
  };
}
