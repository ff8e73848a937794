import { useState } from 'react';
import { ListPurchaseOrdersStage, type Entity, type PurchaseOrderSummary } from '../../../api/generated/api.schemas';
import { getListPurchaseOrdersQueryKey, listPurchaseOrders } from '../../../api/generated/orders';
import { Amount, Badge, ListScreen, SegmentedTabs, Text, useListQuery, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { formatDate, formatShortDate } from '../../../utils/dates';
import { parseEnumValue } from '../../../utils/routeParams';
import { getOrderBadge } from '../inventoryDisplay';
import { OrderDetail } from './OrderDetail';
import { ToleranceSheet } from './ToleranceSheet';

const TABS = [
  { value: '', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'to_receive', label: 'To receive' },
  { value: 'to_bill', label: 'To bill' },
];

function renderDelivery({ status, expectedDate }: PurchaseOrderSummary, today: string) {
  if (!expectedDate || (status !== 'sent' && status !== 'partial')) {
    return undefined;
  }
  const date = formatShortDate(expectedDate);
  return expectedDate < today ? <Text color="danger">{`Late since ${date}`}</Text> : `Due ${date}`;
}

function useOrderColumns(): ColumnList<PurchaseOrderSummary> {
  const { today } = useEntityScope();
  return [
    { key: 'number', title: 'Number', width: 80, render: ({ number }) => number },
    { key: 'vendor', title: 'Vendor', slot: 'title', render: ({ vendorName }) => vendorName },
    useEntityColumn(),
    { key: 'date', title: 'Date', width: 96, render: ({ date }) => formatDate(date) },
    { key: 'delivery', title: 'Delivery', width: 152, render: order => renderDelivery(order, today) },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 112,
      render: order => <Badge {...getOrderBadge(order.status, order.approvalStatus)} />,
    },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      render: ({ total, currency }) => <Amount value={total} currency={currency} showsSymbol />,
    },
  ];
}

export default function OrdersScreen({ route, navigation }: RouteProps<'PurchaseOrders'>) {
  const { orgId, entityParam } = useEntityScope();
  const chooseEntity = useChooseEntity();
  const search = useSearch();
  const [toleranceEntity, setToleranceEntity] = useState<Entity>();
  const stage = parseEnumValue(ListPurchaseOrdersStage, route.params?.stage);
  const params = { entity: entityParam, stage, search: search.term };
  const query = useListQuery({
    queryKey: getListPurchaseOrdersQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listPurchaseOrders(orgId, { ...params, cursor }, undefined, signal),
  });
  const createAction = useHasPermission('orders.manage') && {
    needsConnection: true,
    onPress: () => chooseEntity(entity => navigation.navigate('NewPurchaseOrder', { entityId: entity.id })),
  };
  return (
    <ListScreen
      title="Purchase orders"
      actions={[createAction && { ...createAction, label: 'New order', icon: 'plus', isPrimary: true }]}
      menuActions={[
        useHasPermission('orders.match') && {
          label: 'Match tolerance',
          icon: 'tune-variant',
          needsConnection: true,
          onPress: () => chooseEntity(setToleranceEntity),
        },
      ]}
      header={
        <SegmentedTabs
          tabs={TABS}
          value={stage ?? ''}
          onChange={value => navigation.setParams({ stage: value || undefined })}
        />
      }
      query={query}
      columns={useOrderColumns()}
      getKey={order => order.id}
      search={search}
      searchPlaceholder="Search vendor or number"
      onClearFilters={stage !== undefined && (() => navigation.setParams({ stage: undefined }))}
      onPressItem={({ id }) => navigation.navigate('PurchaseOrder', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => navigation.setParams({ open }),
        render: id => <OrderDetail id={id} onDeleted={() => navigation.setParams({ open: undefined })} />,
      }}
      empty={{
        icon: 'cart-outline',
        title: 'No purchase orders yet',
        message: 'Order from a vendor, receive the goods, and check the bill against both.',
        action: createAction && { ...createAction, label: 'Create first order' },
      }}
    >
      {toleranceEntity && <ToleranceSheet entity={toleranceEntity} onClose={() => setToleranceEntity(undefined)} />}
    </ListScreen>
  );
}
