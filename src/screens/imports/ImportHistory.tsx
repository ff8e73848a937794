import type { ImportKindDescription, PastImport } from '../../api/generated/api.schemas';
import { getListImportsQueryKey, listImports } from '../../api/generated/imports';
import {
  Button,
  Card,
  DataTable,
  getListItems,
  ListSkeleton,
  QueryBoundary,
  tw,
  useListQuery,
  type ColumnList,
} from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { formatDateRange, formatDateTime } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { formatRecordCount } from './kinds';
import { useOpenImportedRecords } from './useOpenImportedRecords';

const PAGE_SIZE = 20;

export function useImportHistory() {
  const { orgId, entityParam } = useEntityScope();
  const params = { entity: entityParam, limit: PAGE_SIZE };
  return useListQuery({
    queryKey: getListImportsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listImports(orgId, { ...params, cursor }, undefined, signal),
  });
}

function useHistoryColumns(kinds: ImportKindDescription[]): ColumnList<PastImport> {
  const { entities } = useOrganization();
  const { isConsolidated } = useEntityScope();
  const findKind = (item: PastImport) => kinds.find(({ kind }) => kind === item.kind);
  const formatImportedCount = (item: PastImport) => {
    const kind = findKind(item);
    return kind ? formatRecordCount(item.importedCount, kind) : formatNumber(item.importedCount);
  };
  return [
    { key: 'file', title: 'File', slot: 'title', render: item => item.fileName ?? findKind(item)?.title },
    { key: 'createdAt', title: 'When', width: 150, render: item => formatDateTime(item.createdAt) },
    { key: 'createdBy', title: 'By', render: item => item.createdBy.name },
    isConsolidated && {
      key: 'entity',
      title: 'Entity',
      render: item => entities.find(({ id }) => id === item.entityId)?.name ?? 'All entities',
    },
    {
      key: 'dates',
      title: 'Dates',
      slot: 'hidden',
      width: 190,
      render: ({ firstDate, lastDate }) => firstDate && lastDate && formatDateRange({ from: firstDate, to: lastDate }),
    },
    {
      key: 'skipped',
      title: 'Skipped',
      slot: 'hidden',
      align: 'right',
      width: 72,
      render: item => formatNumber(item.skippedCount),
    },
    { key: 'imported', title: 'Imported', slot: 'amount', render: formatImportedCount },
  ];
}

interface ImportHistoryProps {
  query: ReturnType<typeof useImportHistory>;
  kinds: ImportKindDescription[];
}

export function ImportHistory({ query, kinds }: ImportHistoryProps) {
  const columns = useHistoryColumns(kinds);
  const getOpenHandler = useOpenImportedRecords();
  const items = getListItems(query.data);
  if (items.length === 0) {
    return (
      <Card isPadded={false}>
        <QueryBoundary
          isCompact
          query={query}
          skeleton={<ListSkeleton rowCount={3} />}
          isEmpty={() => true}
          empty={{ icon: 'history', title: 'No imports yet', message: 'Choose above what your first file holds.' }}
        >
          {() => null}
        </QueryBoundary>
      </Card>
    );
  }
  return (
    <>
      <DataTable
        items={items}
        columns={columns}
        getKey={item => item.id}
        onPressItem={item => getOpenHandler(item.kind, item.entityId)?.()}
      />
      {query.hasNextPage && (
        <Button
          label="Load more"
          variant="text"
          needsConnection
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
          style={tw`self-center`}
        />
      )}
    </>
  );
}
