import Big from 'big.js';
import type { PurchaseOrderLine } from '../../../api/generated/api.schemas';
import { receivePurchaseOrder, useGetPurchaseOrder } from '../../../api/generated/orders';
import { showSuccess } from '../../../components';
import { FreshRecordGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatNumber, isZero } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { formatQuantity } from '../inventoryDisplay';
import { GoodsForm, type Goods } from './GoodsForm';

const TITLE = 'Receive goods';

const WORDING = {
  quantity: 'Quantity received',
  description: 'Lower or clear what did not arrive. The rest stays on order.',
  note: 'Delivery note',
  total: 'Receiving',
  submit: 'Post receipt',
};

function describeLine({ id, description, product, qty, receivedQty, returnedQty, unit }: PurchaseOrderLine) {
  const outstanding = Big(qty).minus(receivedQty);
  return {
    id,
    title: description,
    caption: joinFacts([
      product?.code,
      `${formatQuantity(qty, unit)} ordered`,
      !isZero(receivedQty) && `${formatNumber(receivedQty)} received`,
      !isZero(returnedQty) && `${formatNumber(returnedQty)} returned`,
    ]),
    qty: outstanding.gt(0) ? outstanding.toFixed() : '',
  };
}

export default function ReceiveOrderScreen({ route, navigation }: RouteProps<'ReceiveOrder'>) {
  const { orgId } = useOrganization();
  const orderId = route.params.id;
  const query = useGetPurchaseOrder(orgId, orderId);

  async function postReceipt({ lines, ...goods }: Goods) {
    const { number } = await receivePurchaseOrder(orgId, orderId, {
      ...goods,
      lines: lines.map(({ id, qty }) => ({ orderLineId: id, qty })),
    });
    showSuccess(`${number} posted`);
    navigation.goBack();
  }

  return (
    <FreshRecordGate title={TITLE} query={query}>
      {order => (
        <GoodsForm
          title={TITLE}
          subtitle={joinFacts([order.number, order.vendor.name])}
          entityId={order.entityId}
          warehouse={order.warehouse}
          lines={order.lines.map(describeLine)}
          wording={WORDING}
          onSubmit={postReceipt}
        />
      )}
    </FreshRecordGate>
  );
}
