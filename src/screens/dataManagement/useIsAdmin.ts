import { useOrganization } from '../../hooks/useOrganization';

/** Exporting and deleting an organization belong to the Admin role, not to a permission that a custom role can hold. */
export function useIsAdmin(): boolean {
  return useOrganization().role === 'admin';
}
