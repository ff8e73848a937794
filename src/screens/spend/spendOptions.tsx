import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { SpendOptions } from '../../api/generated/api.schemas';
import { getGetSpendOptionsQueryOptions, useGetSpendOptions } from '../../api/generated/spend-settings';
import { getPickerQuery, type PickerSource } from '../../components';
import { toAccountOption, useRecordSource } from '../../components/records';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { matchesSearch } from '../../utils/text';

const PREFETCH_STALE_TIME_MS = 60 * 60 * 1000;
const MAX_PREFETCHED_ENTITY_COUNT = 5;

/** Approving or paying implies seeing the requests. */
export function useCanViewAllSpend(): boolean {
  return useOrganization().permissions.some(key => ['spend.view', 'spend.approve', 'spend.pay'].includes(key));
}

/** Undefined until loaded, and offline when nothing is cached. */
export function useSpendOptions(entityId: string): SpendOptions | undefined {
  return useGetSpendOptions(useOrganization().orgId, { entity: entityId }).data;
}

/** The accounts that a request can be charged to. The search runs on the device. */
export function useCategorySource(entityId: string): PickerSource {
  const queryClient = useQueryClient();
  const optionsQuery = getGetSpendOptionsQueryOptions(useOrganization().orgId, { entity: entityId });
  return {
    queryKey: [...optionsQuery.queryKey, 'categories'],
    searchOptions: async (term = '') => {
      const { categories } = await queryClient.ensureQueryData(optionsQuery);
      return categories.map(toAccountOption).filter(({ label }) => matchesSearch(label, term));
    },
  };
}

function EntityOptionsPrefetch({ entityId }: { entityId: string }) {
  const queryClient = useQueryClient();
  const { orgId } = useOrganization();
  const { isOnline } = useConnectionStatus();
  const sources = [
    useRecordSource({ kind: 'vendor', entityId }),
    useRecordSource({ kind: 'job', entityId }),
    useRecordSource({ kind: 'customer', entityId }),
    useRecordSource({ kind: 'class', entityId }),
  ];
  const prefetchOptions = useEffectEvent(() => {
    const staleTime = PREFETCH_STALE_TIME_MS;
    void queryClient.prefetchQuery({ ...getGetSpendOptionsQueryOptions(orgId, { entity: entityId }), staleTime });
    sources.forEach(source => queryClient.prefetchQuery({ ...getPickerQuery(queryClient, source), staleTime }));
  });
  useEffect(() => {
    if (isOnline) {
      prefetchOptions();
    }
  }, [isOnline]);
  return null;
}

/** Caches the editor's choices ahead of time, so that it works without a connection. Renders nothing. */
export function SpendOptionsPrefetch() {
  const { entities } = useOrganization();
  const { entity } = useEntityScope();
  const prefetchedEntities = entity ? [entity] : entities.slice(0, MAX_PREFETCHED_ENTITY_COUNT);
  return (
    useHasPermission('spend.create') &&
    prefetchedEntities.map(({ id }) => <EntityOptionsPrefetch key={id} entityId={id} />)
  );
}
