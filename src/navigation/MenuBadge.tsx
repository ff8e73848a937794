import { CountBadge } from '../components';
import type { MenuLink } from './menu';

function LinkBadge({ useBadgeCount }: { useBadgeCount: () => number | undefined }) {
  const count = useBadgeCount();
  return count ? <CountBadge count={count} /> : null;
}

/** The badge of the first of `links` that has one. */
export function MenuBadge({ links }: { links: MenuLink[] }) {
  const link = links.find(candidate => candidate.useBadgeCount);
  // The key remounts the badge when its hook changes.
  return link?.useBadgeCount ? <LinkBadge key={link.route} useBadgeCount={link.useBadgeCount} /> : null;
}
