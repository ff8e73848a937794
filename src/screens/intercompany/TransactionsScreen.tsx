import { IntercompanyKind, type IntercompanyTransactionSummary } from '../../api/generated/api.schemas';
import {
  getListIntercompanyTransactionsQueryKey,
  listIntercompanyTransactions,
} from '../../api/generated/intercompany';
import { Amount, Badge, ContextSelect, ContextStrip, ListScreen, useListQuery, type Column } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { parseEnumValue } from '../../utils/routeParams';
import { INTERCOMPANY_KINDS, KIND_OPTIONS } from './kinds';
import { TransactionDetail } from './TransactionDetail';
import { useCreateAction } from './useCreateAction';

const FILTER_OPTIONS = [{ value: 'all', label: 'All types', icon: 'format-list-bulleted' as const }, ...KIND_OPTIONS];

function formatEntities({ fromEntity, shares }: IntercompanyTransactionSummary): string {
  return `${fromEntity.name} to ${shares.length === 1 ? shares[0].counterparty.name : `${shares.length} entities`}`;
}

function renderBadge({ status, kind }: IntercompanyTransactionSummary) {
  return status === 'void' ? (
    <Badge label="Void" tone="neutral" />
  ) : (
    <Badge label={INTERCOMPANY_KINDS[kind].label} tone={kind === 'settlement' ? 'success' : 'info'} />
  );
}

const COLUMNS: Column<IntercompanyTransactionSummary>[] = [
  { key: 'number', title: 'Number', slot: 'hidden', width: 80, render: ({ number }) => number },
  {
    key: 'memo',
    title: 'Description',
    slot: 'title',
    render: ({ memo, kind }) => memo ?? INTERCOMPANY_KINDS[kind].label,
  },
  { key: 'date', title: 'Date', width: 92, render: ({ date }) => formatDate(date) },
  { key: 'entities', title: 'Entities', flex: 2, render: formatEntities },
  { key: 'kind', title: 'Type', slot: 'badge', width: 104, render: renderBadge },
  {
    key: 'amount',
    title: 'Amount',
    slot: 'amount',
    render: ({ amount, currency }) => <Amount value={amount} currency={currency} showsSymbol />,
  },
];

export default function TransactionsScreen({ route, navigation }: RouteProps<'Intercompany'>) {
  const { orgId, entityParam } = useEntityScope();
  const search = useSearch();
  const kind = parseEnumValue(IntercompanyKind, route.params?.kind);
  const params = { kind, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListIntercompanyTransactionsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listIntercompanyTransactions(orgId, { ...params, cursor }, undefined, signal),
  });
  const { createAction, singleEntityState } = useCreateAction();
  return (
    <ListScreen
      title="Intercompany"
      actions={[createAction && { ...createAction, icon: 'plus', isPrimary: true }]}
      menuActions={[
        { label: 'Who owes whom', icon: 'table-pivot', onPress: () => navigation.push('IntercompanyBalances') },
        { label: 'Matching', icon: 'link-variant', onPress: () => navigation.push('IntercompanyMatching') },
      ]}
      header={
        <ContextStrip>
          <ContextSelect
            icon="filter-variant"
            title="Type"
            options={FILTER_OPTIONS}
            value={kind ?? 'all'}
            onChange={value => navigation.setParams({ kind: parseEnumValue(IntercompanyKind, value) })}
          />
        </ContextStrip>
      }
      query={query}
      columns={COLUMNS}
      getKey={transaction => transaction.id}
      search={search}
      searchPlaceholder="Search number or description"
      onClearFilters={kind && (() => navigation.setParams({ kind: undefined }))}
      onPressItem={({ id }) => navigation.navigate('IntercompanyTransaction', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => navigation.setParams({ open }),
        render: id => <TransactionDetail id={id} />,
      }}
      empty={
        singleEntityState ?? {
          icon: 'compare-horizontal',
          title: 'No intercompany transactions yet',
          message: 'Record a loan, recharge, sale or shared cost once, and it posts in every entity involved.',
          action: createAction && { ...createAction, label: 'Create first transaction' },
        }
      }
    />
  );
}
