import { useEffect, useState } from 'react';
import { useOrganization, useProfile } from '../hooks/useOrganization';
import { selectOrganization } from '../store/sessionActions';
import { getRoutePath } from './linking';
import type { RouteName } from './types';

/** Outlives the navigator, which remounts when the organization changes. */
let pendingLink: { orgId: string; path: string } | undefined;

/** Reopens the route in the organization that its `org` parameter names. Returns true while that is under way. */
export function useOrganizationSwitch(name: RouteName, routeParams: object | undefined): boolean {
  const { org, ...params }: { org?: string } = routeParams ?? {};
  const currentOrgId = useOrganization().orgId;
  const orgId = useProfile().memberships.find(item => item.orgId === org && org !== currentOrgId)?.orgId;
  const path = orgId && getRoutePath(name, params);
  useEffect(() => {
    if (orgId && path) {
      pendingLink = { orgId, path };
      selectOrganization(orgId);
    }
  }, [orgId, path]);
  return orgId !== undefined;
}

/** The path of the link that selected the current organization. Only the next navigator to mount receives it. */
export function usePendingPath(): string | undefined {
  const { orgId } = useOrganization();
  const [path] = useState(() => (pendingLink?.orgId === orgId ? pendingLink.path : undefined));
  useEffect(() => {
    if (path) {
      pendingLink = undefined;
    }
  }, [path]);
  return path;
}
