import { useState } from 'react';
import {
  EntrySource,
  EntryStatus,
  ListJournalEntriesSort,
  type JournalEntrySummary,
} from '../../api/generated/api.schemas';
import { getListJournalEntriesQueryKey, listJournalEntries } from '../../api/generated/journals';
import {
  Amount,
  Badge,
  ContextPeriod,
  ContextSelect,
  FilterHeader,
  ListScreen,
  useListQuery,
  type ColumnList,
  type Sort,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { parseDateRange, parseEnumValue } from '../../utils/routeParams';
import { formatCount } from '../../utils/text';
import { useImportAction } from '../imports/useImportAction';
import { EntryDetail } from './EntryDetail';
import { ENTRY_STATUS_BADGES, getEntryTitle } from './entryDisplay';
import { ENTRY_SOURCES } from './entrySources';

const STATUS_TABS = [
  { value: '', label: 'All' },
  { value: 'draft', label: 'Drafts' },
  { value: 'posted', label: 'Posted' },
  { value: 'void', label: 'Void' },
];

const SOURCE_OPTIONS = [
  { value: '', label: 'All sources' },
  ...Object.entries(ENTRY_SOURCES).map(([value, { label }]) => ({ value, label })),
];

const NO_FILTERS = { status: undefined, source: undefined, from: undefined, to: undefined };

type JournalFilters = NonNullable<RouteProps<'Journals'>['route']['params']>;

function parseFilters(params: JournalFilters = {}) {
  return {
    status: parseEnumValue(EntryStatus, params.status),
    source: parseEnumValue(EntrySource, params.source),
    ...parseDateRange(params),
  };
}

function useColumns(): ColumnList<JournalEntrySummary> {
  const { isConsolidated } = useEntityScope();
  return [
    { key: 'date', title: 'Date', width: 96, isSortable: true, render: entry => formatDate(entry.date) },
    { key: 'number', title: 'Number', width: 80, isSortable: true, render: entry => entry.number && entry.label },
    { key: 'memo', title: 'Memo', slot: 'title', flex: 3, render: getEntryTitle },
    useEntityColumn(),
    { key: 'source', title: 'Source', slot: 'hidden', width: 104, render: entry => ENTRY_SOURCES[entry.source].label },
    {
      key: 'files',
      title: 'Files',
      width: 56,
      render: ({ attachmentCount }) => attachmentCount > 0 && formatCount(attachmentCount, 'file'),
    },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 72,
      render: entry => <Badge {...ENTRY_STATUS_BADGES[entry.status]} />,
    },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      isSortable: true,
      render: entry => <Amount value={entry.total} currency={entry.currency} showsSymbol={isConsolidated} />,
    },
  ];
}

function FilterBar({ filters, onChange }: { filters: JournalFilters; onChange: (changes: JournalFilters) => void }) {
  const { fiscalStartMonth } = useEntityScope();
  return (
    <FilterHeader
      tabs={STATUS_TABS}
      value={filters.status ?? ''}
      onChange={status => onChange({ status: status || undefined })}
    >
      <ContextPeriod
        value={parseDateRange(filters)}
        fiscalStartMonth={fiscalStartMonth}
        onChange={onChange}
        onClear={() => onChange({ from: undefined, to: undefined })}
      />
      <ContextSelect
        icon="filter-variant"
        title="Source"
        options={SOURCE_OPTIONS}
        value={filters.source ?? ''}
        onChange={source => onChange({ source: source || undefined })}
      />
    </FilterHeader>
  );
}

export default function JournalsScreen({ route, navigation }: RouteProps<'Journals'>) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const importAction = useImportAction('journals', 'Import entries');
  const search = useSearch();
  const [sort, setSort] = useState<Sort>({ key: 'date', direction: 'desc' });
  const filters = parseFilters(route.params);
  const sortParams = { sort: parseEnumValue(ListJournalEntriesSort, sort.key), direction: sort.direction };
  const params = { ...filters, ...sortParams, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListJournalEntriesQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listJournalEntries(orgId, { ...params, cursor }, undefined, signal),
  });
  const createAction = useHasPermission('journals.create') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewJournalEntry', { entityId: entity.id })),
  };
  const openInPane = (open: string | undefined) => navigation.setParams({ open });
  return (
    <ListScreen
      title="Journals"
      actions={[createAction && { ...createAction, label: 'New entry', icon: 'plus', isPrimary: true }]}
      menuActions={[importAction]}
      header={<FilterBar filters={filters} onChange={changes => navigation.setParams(changes)} />}
      query={query}
      columns={useColumns()}
      getKey={entry => entry.id}
      search={search}
      searchPlaceholder="Search memo, number or amount"
      sort={sort}
      onSortChange={setSort}
      onClearFilters={Object.values(filters).some(Boolean) && (() => navigation.setParams(NO_FILTERS))}
      onPressItem={({ id }) => navigation.navigate('JournalEntry', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: openInPane,
        render: id => <EntryDetail id={id} onDeleted={() => openInPane(undefined)} />,
      }}
      empty={{
        icon: 'notebook-outline',
        title: 'No journal entries yet',
        message: 'Every posting to the books appears here.',
        action: createAction && { ...createAction, label: 'Create first entry' },
        secondaryAction: importAction,
      }}
    />
  );
}
