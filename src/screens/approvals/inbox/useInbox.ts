import { useState } from 'react';
import { getListSpendRequestsQueryKey, listSpendRequests, useCountSpendDecisions } from '../../../api/generated/spend';
import { useListQuery, type Sort } from '../../../components';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { CONSOLIDATED } from '../../../store/sessionStore';
import type { ApprovalParams } from '../routes';
import { countFilters, parseFilters } from './InboxFilterSheet';
import { INBOX_TABS, TO_APPROVE_TAB, toSortParam } from './inboxTabs';
import { useInboxSummary } from './useInboxSummary';

/** The requests and counts for the tab and the filters in `routeParams`. */
export function useInbox(routeParams: ApprovalParams['Approvals'] = {}) {
  const { orgId, entities } = useOrganization();
  const search = useSearch();
  const [chosenSort, setSort] = useState<Sort>();
  const tab = INBOX_TABS.find(({ value }) => value === routeParams.tab) ?? TO_APPROVE_TAB;
  const sort = chosenSort ?? tab.defaultSort;
  const filters = parseFilters(routeParams, entities);
  const { entityId, flagged, ...listFilters } = filters;
  const params = {
    ...tab.params,
    ...listFilters,
    entity: entityId ?? CONSOLIDATED,
    isFlagged: flagged ? true : undefined,
    search: search.term,
    sort: toSortParam(sort),
  };
  const query = useListQuery({
    queryKey: getListSpendRequestsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listSpendRequests(orgId, { ...params, cursor }, undefined, signal),
  });
  const enabled = useHasPermission('spend.approve');
  const decisionCounts = useCountSpendDecisions(orgId, { entity: params.entity }, { query: { enabled } }).data;
  const shownEntity = entities.length === 1 ? entities[0] : entities.find(({ id }) => id === entityId);
  return {
    tab,
    filters,
    query,
    summary: useInboxSummary(entityId),
    decisionCounts,
    scopeName: shownEntity?.name ?? 'All entities',
    isNarrowed: Boolean(search.term) || countFilters({ ...filters, entityId: undefined }) > 0,
    listProps: { search, sort, onSortChange: setSort },
  };
}
