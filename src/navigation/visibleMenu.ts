import { useMemo } from 'react';
import type { Permission } from '../api/generated/api.schemas';
import type { IconName } from '../components';
import { useOrganization } from '../hooks/useOrganization';
import { MENU, TABS, type MenuEntry, type MenuGroup, type MenuLink, type TabId } from './menu';
import { ROUTES } from './routes';
import type { RouteName, SectionName } from './types';

const MAX_TAB_COUNT = 5;

export interface VisibleTab {
  id: TabId;
  label: string;
  icon: IconName;
  route: SectionName;
  links: MenuLink[];
}

export interface VisibleMenu {
  entries: MenuEntry[];
  tabs: VisibleTab[];
  /** The screens that start a navigation stack. The app opens on the first. */
  sections: SectionName[];
}

export function isMenuGroup(entry: MenuEntry): entry is MenuGroup {
  return 'links' in entry;
}

export function getEntryLinks(entry: MenuEntry): MenuLink[] {
  return isMenuGroup(entry) ? entry.links.map(link => ({ tab: entry.tab, ...link })) : [entry];
}

export function canOpenRoute(name: RouteName, granted: readonly Permission[]): boolean {
  return ROUTES[name].permissions?.some(permission => granted.includes(permission)) ?? true;
}

export function buildVisibleMenu(menu: MenuEntry[], granted: readonly Permission[]): VisibleMenu {
  const canOpenLink = (link: MenuLink) =>
    canOpenRoute(link.route, granted) && !(link.hiddenWith && granted.includes(link.hiddenWith));
  const entries = menu
    .map(entry => (isMenuGroup(entry) ? { ...entry, links: entry.links.filter(canOpenLink) } : entry))
    .filter(entry => getEntryLinks(entry).some(canOpenLink));
  const allLinks = entries.flatMap(getEntryLinks);
  const tabs = TABS.flatMap<VisibleTab>(tab => {
    const links = allLinks.filter(link => link.tab === tab.id);
    return links.length > 0 ? [{ ...tab, links, route: tab.id === 'books' ? 'BooksHub' : links[0].route }] : [];
  }).slice(0, MAX_TAB_COUNT);
  const sections = new Set<SectionName>([...allLinks, ...tabs].map(({ route }) => route)).add('Profile');
  return { entries, tabs, sections: [...sections] };
}

export function useVisibleMenu(): VisibleMenu {
  const { permissions } = useOrganization();
  return useMemo(() => buildVisibleMenu(MENU, permissions), [permissions]);
}
