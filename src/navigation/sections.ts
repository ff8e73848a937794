import { findFocusedRoute, type InitialState } from '@react-navigation/native';
import type { RouteName, SectionName } from './types';

// Each menu link is a section: one screen of the tab navigator, holding a stack that can show every route.
const SECTION_SUFFIX = 'Section';

export function getSectionScreenName(section: SectionName): string {
  return `${section}${SECTION_SUFFIX}`;
}

/** Returns the route that a section's screen starts on. Any other route name is returned unchanged. */
export function getRouteName(screenName: string): RouteName {
  return screenName.replace(new RegExp(`${SECTION_SUFFIX}$`), '') as RouteName;
}

/** Returns the route on screen. A section has no state of its own until its stack has mounted. */
export function getVisibleRoute(state: InitialState): { name: RouteName; params?: object; path?: string } {
  const route = findFocusedRoute(state);
  if (!route) {
    throw new Error('The navigation state has no routes.');
  }
  return { ...route, name: getRouteName(route.name) };
}
