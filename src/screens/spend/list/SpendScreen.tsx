import { useState } from 'react';
import { View } from 'react-native';
import { getListSpendRequestsQueryKey, listSpendRequests } from '../../../api/generated/spend';
import {
  ActionBar,
  ActionMenu,
  getListItems,
  ListScreen,
  mergeClasses,
  useListQuery,
  type ActionList,
  type Sort,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { countFilters, InboxFilterSheet, NO_FILTERS } from '../../approvals/inbox/InboxFilterSheet';
import { SpendRequestDetail } from '../../approvals/SpendRequestDetail';
import { UnsentDraftsSection } from '../../drafts/UnsentDraftsSection';
import { useDrafts } from '../../drafts/useDrafts';
import type { SpendListParams } from '../routes';
import { SpendOptionsPrefetch } from '../spendOptions';
import { useStartActions } from '../useStartActions';
import { EndDateBanner, SpendFilterBar, toListParams, useShowsEveryone } from './SpendFilters';
import { useRequestColumns } from './useRequestColumns';

const SORT_ORDERS = {
  date: { desc: 'newest', asc: 'oldest' },
  amount: { desc: 'largest', asc: 'smallest' },
} as const;

const RELATED_LINKS = [
  { label: 'Pay reimbursements', icon: 'cash-refund', route: 'Reimbursements' },
  { label: 'Rates and caps', icon: 'tune-variant', route: 'SpendSettings' },
] as const;

function useRequestList(filters: SpendListParams) {
  const { orgId, entityParam } = useEntityScope(filters.entityId);
  const { entities } = useOrganization();
  const search = useSearch();
  const [sort, onSortChange] = useState<Sort>({ key: 'date', direction: 'desc' });
  const showsEveryone = useShowsEveryone(filters);
  const params = {
    ...toListParams(filters, entities),
    view: showsEveryone ? 'all' : 'mine',
    entity: entityParam,
    search: search.term,
    sort: SORT_ORDERS[sort.key === 'amount' ? 'amount' : 'date'][sort.direction],
  } as const;
  const query = useListQuery({
    queryKey: getListSpendRequestsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listSpendRequests(orgId, { ...params, cursor }, undefined, signal),
  });
  return { query, search, sort, onSortChange, columns: useRequestColumns({ showsRequester: showsEveryone }) };
}

function useUnsentDrafts() {
  const drafts = useDrafts('spend');
  const isWide = useIsWide();
  return (
    drafts.length > 0 && (
      <View style={mergeClasses('pt-2', isWide ? 'px-6' : 'border-b border-border px-4 pb-3')}>
        <UnsentDraftsSection drafts={drafts} />
      </View>
    )
  );
}

/** On a phone, these screens are otherwise only in the drawer. */
function useRelatedLinks(): ActionList {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const links = useIsWide() ? [] : RELATED_LINKS.filter(link => canOpenRoute(link.route));
  return links.map(({ route, ...link }) => ({ ...link, onPress: () => navigation.navigate(route) }));
}

export default function SpendScreen({ route: { params: filters = {} }, navigation }: RouteProps<'Spend'>) {
  const isWide = useIsWide();
  const canCreate = useHasPermission('spend.create');
  const list = useRequestList(filters);
  const unsentDrafts = useUnsentDrafts();
  const { scanAction, formActions } = useStartActions();
  const startMenu = useDisclosure();
  const filterSheet = useDisclosure();
  const filterCount = countFilters(filters);
  const setFilters = (changes: SpendListParams) => navigation.setParams(changes);
  const newAction = { label: 'New request', icon: 'plus', onPress: startMenu.open } as const;
  const hasItems = getListItems(list.query.data).length > 0;
  const isFiltered = filterCount > 0 || Boolean(filters.status ?? filters.to);
  const isFirstUse = list.query.data !== undefined && !hasItems && !isFiltered && !list.search.term;
  return (
    <ListScreen
      {...list}
      title="Spend"
      actions={[
        { label: 'Filter', icon: 'filter-variant', count: filterCount, onPress: filterSheet.open },
        canCreate && isWide && { ...scanAction, isPrimary: true },
        canCreate && isWide && { ...newAction, isPrimary: true },
      ]}
      menuActions={useRelatedLinks()}
      header={
        <>
          <SpendFilterBar filters={filters} onChange={setFilters} />
          <EndDateBanner filters={filters} onChange={setFilters} />
          {!hasItems && unsentDrafts}
        </>
      }
      listHeader={unsentDrafts}
      footer={canCreate && !isWide && <ActionBar actions={[{ ...newAction, variant: 'secondary' }, scanAction]} />}
      keepsFooterWhenEmpty={!isFirstUse}
      getKey={request => request.id}
      searchPlaceholder="Search description, vendor or number"
      onClearFilters={isFiltered && (() => setFilters({ ...NO_FILTERS, status: undefined }))}
      onPressItem={({ id }) => navigation.navigate('SpendRequest', { id })}
      recordPane={{
        openKey: filters.open,
        onChange: open => setFilters({ open }),
        render: id => <SpendRequestDetail id={id} onDeleted={() => setFilters({ open: undefined })} />,
      }}
      empty={{
        icon: 'receipt-text-outline',
        title: unsentDrafts ? 'Nothing sent yet' : 'No requests yet',
        message: 'Expenses, reimbursements and purchase requests appear here, with whom each is waiting for.',
        action: canCreate && {
          ...newAction,
          icon: undefined,
          label: unsentDrafts ? 'New request' : 'Create first request',
        },
        secondaryAction: canCreate && !isWide && scanAction,
      }}
    >
      <ActionMenu title="New request" actions={formActions} {...startMenu.props} />
      <InboxFilterSheet value={filters} onChange={setFilters} {...filterSheet.props} />
      <SpendOptionsPrefetch />
    </ListScreen>
  );
}
