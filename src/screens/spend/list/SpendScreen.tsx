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
  type Sort,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useDrafts } from '../../../store/drafts/useDrafts';
import { SpendRequestDetail } from '../../approvals/SpendRequestDetail';
import { UnsentDraftsSection } from '../../drafts/UnsentDraftsSection';
import type { SpendListParams } from '../routes';
import { SpendOptionsPrefetch } from '../spendOptions';
import { useStartActions } from '../useStartActions';
import {
  countSheetFilters,
  LinkedFilterBanner,
  NO_SHEET_FILTERS,
  SpendFilterBar,
  SpendFilterSheet,
  toListParams,
  useShowsEveryone,
} from './SpendFilters';
import { useRequestColumns } from './useRequestColumns';

const SORT_ORDERS = {
  date: { desc: 'newest', asc: 'oldest' },
  amount: { desc: 'largest', asc: 'smallest' },
} as const;

function useRequestList(filters: SpendListParams) {
  const { orgId, entityParam } = useEntityScope(filters.entityId);
  const search = useSearch();
  const [sort, onSortChange] = useState<Sort>({ key: 'date', direction: 'desc' });
  const showsEveryone = useShowsEveryone(filters);
  const params = {
    ...toListParams(filters, showsEveryone),
    entity: entityParam,
    search: search.term,
    sort: SORT_ORDERS[sort.key === 'amount' ? 'amount' : 'date'][sort.direction],
  };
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

export default function SpendScreen({ route: { params: filters = {} }, navigation }: RouteProps<'Spend'>) {
  const isWide = useIsWide();
  const canCreate = useHasPermission('spend.create');
  const list = useRequestList(filters);
  const unsentDrafts = useUnsentDrafts();
  const { scanAction, formActions } = useStartActions();
  const startMenu = useDisclosure();
  const filterSheet = useDisclosure();
  const filterCount = countSheetFilters(filters);
  const setFilters = (changes: SpendListParams) => navigation.setParams(changes);
  const newAction = { label: 'New request', icon: 'plus', onPress: startMenu.open } as const;
  const hasItems = getListItems(list.query.data).length > 0;
  const isFiltered = filterCount > 0 || filters.status !== undefined;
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
      header={
        <>
          <SpendFilterBar filters={filters} onChange={setFilters} />
          <LinkedFilterBanner filters={filters} onChange={setFilters} />
          {!hasItems && unsentDrafts}
        </>
      }
      listHeader={unsentDrafts}
      footer={canCreate && !isWide && <ActionBar actions={[{ ...newAction, variant: 'secondary' }, scanAction]} />}
      keepsFooterWhenEmpty={!isFirstUse}
      getKey={request => request.id}
      searchPlaceholder="Search description, vendor or number"
      onClearFilters={isFiltered && (() => setFilters({ ...NO_SHEET_FILTERS, status: undefined }))}
      onPressItem={({ id }) => navigation.navigate('SpendRequest', { id })}
      recordPane={{
        openKey: filters.open,
        onChange: open => setFilters({ open }),
        render: id => <SpendRequestDetail id={id} onDeleted={() => setFilters({ open: undefined })} />,
      }}
      empty={{
        icon: 'receipt-text-outline',
        title: 'No requests yet',
        message: 'Expenses, reimbursements and purchase requests appear here, with whom each is waiting for.',
        action: canCreate && { ...newAction, icon: undefined, label: 'Create first request' },
        secondaryAction: canCreate && !isWide && scanAction,
      }}
    >
      <ActionMenu title="New request" actions={formActions} {...startMenu.props} />
      <SpendFilterSheet filters={filters} onChange={setFilters} {...filterSheet.props} />
      <SpendOptionsPrefetch />
    </ListScreen>
  );
}
