import { useState } from 'react';
import type { Warehouse } from '../../api/generated/api.schemas';
import { getListWarehousesQueryKey, listWarehouses } from '../../api/generated/inventory';
import { Amount, Avatar, HistorySheet, ListScreen, useListQuery, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import type { RouteProps } from '../../navigation/types';
import { formatCount } from '../../utils/text';
import { useNamedRecordList } from '../jobs/useNamedRecordList';

export default function WarehousesScreen({ route, navigation }: RouteProps<'Warehouses'>) {
  const [historyRecord, setHistoryRecord] = useState<Warehouse>();
  const { orgId, params, listProps, editRecord, sheet } = useNamedRecordList({
    kind: 'warehouse',
    view: route.params?.view,
    onViewChange: view => navigation.setParams({ view }),
    empty: {
      icon: 'warehouse',
      title: 'No warehouses yet',
      message: 'A warehouse is any place that holds stock: a building, a shop or a van.',
    },
  });
  const query = useListQuery({
    queryKey: getListWarehousesQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listWarehouses(orgId, { ...params, cursor }, undefined, signal),
  });
  const columns: ColumnList<Warehouse> = [
    { key: 'icon', title: '', slot: 'leading', isPhoneOnly: true, render: () => <Avatar icon="warehouse" /> },
    { key: 'name', title: 'Warehouse', slot: 'title', render: ({ name }) => name },
    { key: 'code', title: 'Code', render: ({ code }) => code },
    useEntityColumn(),
    { key: 'products', title: 'In stock', render: ({ productCount }) => formatCount(productCount, 'product') },
    {
      key: 'value',
      title: 'Stock value',
      slot: 'amount',
      render: ({ value, currency }) => <Amount {...{ value, currency }} showsSymbol />,
    },
  ];
  return (
    <ListScreen
      {...listProps}
      title="Warehouses"
      query={query}
      columns={columns}
      onPressItem={({ id }) => navigation.push('Products', { warehouseId: id })}
      getItemActions={warehouse => [
        warehouse.allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'pencil-outline',
          onPress: () => editRecord(warehouse),
        },
        { label: 'History', icon: 'history', onPress: () => setHistoryRecord(warehouse) },
      ]}
    >
      {sheet}
      {historyRecord && (
        <HistorySheet
          isOpen
          record={{ type: 'warehouse', id: historyRecord.id }}
          subtitle={historyRecord.name}
          onClose={() => setHistoryRecord(undefined)}
        />
      )}
    </ListScreen>
  );
}
