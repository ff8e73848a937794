import { useState } from 'react';
import type { PurchaseOrderDetail } from '../../../api/generated/api.schemas';
import { useGetPurchaseOrder } from '../../../api/generated/orders';
import { DetailScreen, showErrorToast, type Action, type ActionList } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useFileDownload } from '../../../hooks/useFileDownload';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EXPORT_WORDING } from '../../documents/delivery/useDelivery';
import { ORDER_DIALOGS } from './OrderDialogs';
import { OrderBills, OrderLines, OrderOperations, OrderOverview } from './OrderSections';

type DialogName = keyof typeof ORDER_DIALOGS;

function useOrderActions(order: PurchaseOrderDetail | undefined, openDialog: (name: DialogName) => void) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const download = useFileDownload();
  if (!order) {
    return { pinnedActions: [], menuActions: [] };
  }
  const { id, allowedActions } = order;
  const isDraft = order.status === 'draft';
  const draftBill = order.bills.find(bill => bill.status === 'draft');
  const createDialogAction = (name: DialogName, action: Omit<Action, 'onPress'>) =>
    allowedActions.includes(name) && { ...action, needsConnection: true, onPress: () => openDialog(name) };
  const editAction = allowedActions.includes('edit') && {
    label: 'Edit',
    onPress: () => navigation.push('EditPurchaseOrder', { id }),
  };
  const canReceive = allowedActions.includes('receive');
  const billVariant = canReceive ? 'secondary' : 'primary';
  const pinnedActions: ActionList = [
    isDraft && editAction && { ...editAction, variant: 'secondary' },
    createDialogAction('submit', { label: 'Submit for approval' }),
    isDraft && createDialogAction('send', { label: 'Send order' }),
    draftBill
      ? { label: 'Open draft bill', variant: billVariant, onPress: () => navigation.push('Bill', { id: draftBill.id }) }
      : createDialogAction('bill', { label: 'Enter bill', variant: billVariant }),
    canReceive && {
      label: 'Receive goods',
      needsConnection: true,
      onPress: () => navigation.push('ReceiveOrder', { id }),
    },
  ];
  const menuActions: ActionList = [
    !isDraft && editAction && { ...editAction, icon: 'pencil-outline' },
    {
      ...EXPORT_WORDING,
      needsConnection: true,
      isBusy: download.isPending,
      onPress: () =>
        download.mutate(
          { url: `/orgs/${orgId}/purchase-orders/${id}/pdf` },
          { onError: error => showErrorToast(error) },
        ),
    },
    !isDraft && createDialogAction('send', { label: 'Send again', icon: 'send-outline' }),
    createDialogAction('close', { label: 'Close order', icon: 'check-circle-outline' }),
    createDialogAction('delete', { label: 'Delete draft', icon: 'trash-can-outline', variant: 'danger' }),
  ];
  return { pinnedActions, menuActions };
}

/** One order, on its own screen or beside the list. */
export function OrderDetail({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const query = useGetPurchaseOrder(useOrganization().orgId, id);
  const { name: entityName } = useEntityScope(query.data?.entityId);
  const [dialogName, setDialogName] = useState<DialogName>();
  const { pinnedActions, menuActions } = useOrderActions(query.data, setDialogName);
  const Dialog = dialogName && ORDER_DIALOGS[dialogName];
  return (
    <>
      <DetailScreen
        title={query.data ? `Order ${query.data.number}` : 'Purchase order'}
        subtitle={entityName}
        query={query}
        history={query.data && { type: 'purchase_order', id }}
        menuActions={menuActions}
        getPinnedActions={() => pinnedActions}
      >
        {order => (
          <>
            <OrderOverview order={order} />
            <OrderLines order={order} />
            {order.operations.length > 0 && <OrderOperations order={order} />}
            {order.bills.length > 0 && <OrderBills order={order} />}
          </>
        )}
      </DetailScreen>
      {Dialog && query.data && (
        <Dialog order={query.data} onClose={() => setDialogName(undefined)} onDeleted={onDeleted} />
      )}
    </>
  );
}
