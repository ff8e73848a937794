import type { StockOperationLine } from '../../../api/generated/api.schemas';
import { useGetStockOperation } from '../../../api/generated/inventory';
import { returnToVendor } from '../../../api/generated/orders';
import { showSuccess } from '../../../components';
import { FreshRecordGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatNumber } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { formatQuantity } from '../inventoryDisplay';
import { GoodsForm, type Goods } from './GoodsForm';

const TITLE = 'Return to vendor';

const WORDING = {
  quantity: 'Quantity returned',
  description:
    "Goods leave at this receipt's cost, and those that were billed get a vendor credit. A return can't be undone.",
  note: 'Reason',
  total: 'Returning',
  submit: 'Post return',
};

function describeLine({ id, description, qty, returnableQty, unit }: StockOperationLine) {
  const caption = joinFacts([
    `${formatQuantity(qty, unit)} received`,
    `${formatNumber(returnableQty ?? '0')} left to return`,
  ]);
  return { id, title: description, caption, qty: '' };
}

export default function NewVendorReturnScreen({ route, navigation }: RouteProps<'NewVendorReturn'>) {
  const { orgId } = useOrganization();
  const receiptId = route.params.id;
  const query = useGetStockOperation(orgId, receiptId);

  async function postReturn({ lines, ...goods }: Goods) {
    const posted = await returnToVendor(orgId, receiptId, {
      ...goods,
      lines: lines.map(({ id, qty }) => ({ receiptLineId: id, qty })),
    });
    showSuccess(`${posted.number} posted`);
    navigation.replace('StockOperation', { id: posted.id });
  }

  return (
    <FreshRecordGate title={TITLE} query={query}>
      {receipt => (
        <GoodsForm
          title={TITLE}
          subtitle={joinFacts([receipt.number, receipt.vendor?.name])}
          entityId={receipt.entityId}
          warehouse={receipt.warehouse}
          lines={receipt.lines.map(describeLine)}
          wording={WORDING}
          onSubmit={postReturn}
        />
      )}
    </FreshRecordGate>
  );
}
