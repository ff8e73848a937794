import { ApiError } from '../../../api/ApiError';
import type { Role } from '../../../api/generated/api.schemas';
import { useListRoles } from '../../../api/generated/roles';
import type { QueryState } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';

const MISSING_ROLE_ERROR = new ApiError({
  status: 404,
  code: 'not_found',
  message: 'This role may have been deleted.',
});

/** One role out of the list of all of them. */
export function useRole(roleId: string): QueryState<Role> & { isFetchedAfterMount: boolean } {
  const { data, error, ...query } = useListRoles(useOrganization().orgId);
  const role = data?.items.find(({ id }) => id === roleId);
  const isMissing = data && !role && query.fetchStatus === 'idle';
  return { ...query, data: role, error: isMissing ? MISSING_ROLE_ERROR : error };
}
