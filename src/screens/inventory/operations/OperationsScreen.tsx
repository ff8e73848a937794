import { StockOperationKind, type StockOperationSummary } from '../../../api/generated/api.schemas';
import { getListStockOperationsQueryKey, listStockOperations } from '../../../api/generated/inventory';
import { ActionMenu, ContextSelect, ContextStrip, ListScreen, useListQuery } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { parseEnumValue } from '../../../utils/routeParams';
import { OPERATION_KINDS } from '../inventoryDisplay';
import { createOperationColumns } from './operationColumns';
import { OperationDetail } from './OperationDetail';
import { useOperationActions } from './useOperationActions';

const KIND_OPTIONS = [
  { value: '', label: 'All activity' },
  ...Object.entries(OPERATION_KINDS).map(([value, { name, icon }]) => ({ value, label: name, icon })),
];

export default function OperationsScreen({ route, navigation }: RouteProps<'StockOperations'>) {
  const { orgId, entityParam } = useEntityScope();
  const search = useSearch();
  const createMenu = useDisclosure();
  const createActions = Object.values(useOperationActions());
  const kind = parseEnumValue(StockOperationKind, route.params?.kind);
  const params = { entity: entityParam, kind, search: search.term };
  const query = useListQuery({
    queryKey: getListStockOperationsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listStockOperations(orgId, { ...params, cursor }, undefined, signal),
  });
  const columns = createOperationColumns([
    { key: 'subject', title: 'Vendor or job', flex: 2, render: ({ vendor, job }) => (vendor ?? job)?.name },
    useEntityColumn<StockOperationSummary>(),
  ]);
  const createAction = createActions.some(Boolean) && { needsConnection: true, onPress: createMenu.open };
  return (
    <ListScreen
      title="Stock activity"
      actions={[createAction && { ...createAction, label: 'Move or count', icon: 'plus', isPrimary: true }]}
      header={
        <ContextStrip>
          <ContextSelect
            icon="filter-variant"
            title="Type"
            options={KIND_OPTIONS}
            value={kind ?? ''}
            onChange={value => navigation.setParams({ kind: value || undefined })}
          />
        </ContextStrip>
      }
      query={query}
      columns={columns}
      getKey={operation => operation.id}
      search={search}
      searchPlaceholder="Search number or note"
      onClearFilters={kind !== undefined && (() => navigation.setParams({ kind: undefined }))}
      onPressItem={({ id }) => navigation.navigate('StockOperation', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => navigation.setParams({ open }),
        render: id => <OperationDetail id={id} />,
      }}
      empty={{
        icon: 'swap-vertical',
        title: 'No stock activity yet',
        message: 'Receipts, returns, transfers, counts and issues to jobs appear here.',
        action: createAction && { ...createAction, label: 'Create first movement' },
      }}
    >
      <ActionMenu title="Move or count stock" actions={createActions} {...createMenu.props} />
    </ListScreen>
  );
}
