import type { SpendRequestDetail } from '../../../api/generated/api.schemas';
import { useListPurchaseOrders, useOrderPurchaseRequest } from '../../../api/generated/orders';
import { Button, FactRow, PickerSheet, showErrorToast, showToast } from '../../../components';
import { useRecordSource } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { isZero } from '../../../utils/money';

function CreateOrderButton({ request }: { request: SpendRequestDetail }) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const vendorSheet = useDisclosure();
  const vendorSource = useRecordSource({ kind: 'vendor', entityId: request.entityId });
  const creation = useOrderPurchaseRequest({
    mutation: {
      onSuccess: ({ id, number }) => {
        showToast(`${number} was saved as a draft.`);
        navigation.push('PurchaseOrder', { id });
      },
      onError: error => showErrorToast(error),
    },
  });
  const createOrder = (vendorId?: string) => creation.mutate({ orgId, id: request.id, data: { vendorId } });
  return (
    <>
      <Button
        label="Create purchase order"
        icon="cart-outline"
        variant="secondary"
        needsConnection
        isBusy={creation.isPending}
        onPress={request.vendorId ? () => createOrder() : vendorSheet.open}
      />
      <PickerSheet
        {...vendorSheet.props}
        title="Order from"
        source={vendorSource}
        value={null}
        onChange={vendor => createOrder(vendor?.value)}
      />
    </>
  );
}

/** The orders that a request approves or became, and the way to make an order of an approved purchase request. */
export function RequestOrders({ request }: { request: SpendRequestDetail }) {
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('orders.manage');
  const isSettledPurchase =
    request.type === 'purchase' && (request.status === 'approved' || request.status === 'closed');
  const enabled = useHasPermission('orders.view') && (request.type === 'order' || isSettledPurchase);
  const params = { entity: request.entityId, requestId: request.id };
  const orders = useListPurchaseOrders(useOrganization().orgId, params, { query: { enabled } }).data?.items;
  if (orders?.length === 0 && canCreate && !isZero(request.committedAmount ?? '0')) {
    return <CreateOrderButton request={request} />;
  }
  return orders?.map(({ id, number }) => (
    <FactRow key={id} label="Purchase order" value={number} onPress={() => navigation.push('PurchaseOrder', { id })} />
  ));
}
