import { useContext } from 'react';
import type { Membership, Permission, Profile } from '../api/generated/api.schemas';
import { MembershipContext, ProfileContext } from '../store/SessionContext';

/** The signed-in user. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a signed-in user.');
  }
  return profile;
}

/** The current organization as this member sees it: `orgId`, `organizationName`, `entities`, `permissions`. */
export function useOrganization(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) {
    throw new Error('useOrganization requires a selected organization.');
  }
  return membership;
}

/** For actions that belong to no record, such as "New". A record's own actions come from its `allowedActions`. */
export function useHasPermission(permission: Permission): boolean {
  return useOrganization().permissions.includes(permission);
}
