import { useQuery } from '@tanstack/react-query';
import type { RecordReference } from '../../../api/generated/api.schemas';
import { useListOverheadPools } from '../../../api/generated/overhead-pools';
import { getSearchPickerOptionsQueryKey, searchPickerOptions } from '../../../api/generated/pickers';
import type { Option } from '../../../components';
import { toAccountOption } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';

/** Every expense account of the entity. One that another pool has cannot be chosen. */
export function useAccountOptions(entityId: string, poolId: string | undefined) {
  const { orgId } = useOrganization();
  const pools = useListOverheadPools(orgId, { entity: entityId }).data?.items ?? [];
  const params = { entity: entityId, accountType: 'expense', includeInactive: true, limit: 200 } as const;
  const query = useQuery({
    queryKey: [...getSearchPickerOptionsQueryKey(orgId, 'accounts', params), 'all'],
    queryFn: async ({ signal }) => {
      const accounts: RecordReference[] = [];
      let cursor: string | undefined;
      do {
        const page = await searchPickerOptions(orgId, 'accounts', { ...params, cursor }, undefined, signal);
        accounts.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return accounts;
    },
  });
  const toOption = (account: RecordReference): Option => {
    const owner = pools.find(pool => pool.id !== poolId && pool.accounts.some(({ id }) => id === account.id));
    return { ...toAccountOption(account), disabledReason: owner && `In the pool ${owner.name}` };
  };
  return { query, toOption };
}
