import Big from 'big.js';
import type { StockOperation, StockOperationLine } from '../../../api/generated/api.schemas';
import { useGetStockOperation, voidStockOperation } from '../../../api/generated/inventory';
import {
  Amount,
  Badge,
  ConfirmDialog,
  DataTable,
  DetailScreen,
  RecordSummary,
  Section,
  showToast,
  type ColumnList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatNumber } from '../../../utils/money';
import { formatQuantity, OPERATION_KINDS } from '../inventoryDisplay';
import { useRecordLink } from '../useRecordLink';

function describeQuantity({ qty, expectedQty, unit }: StockOperationLine): string {
  if (expectedQty == null) {
    return formatQuantity(qty, unit);
  }
  const difference = Big(qty).minus(expectedQty);
  const comparison = difference.eq(0)
    ? 'as expected'
    : `${formatNumber(difference.abs())} ${difference.gt(0) ? 'over' : 'short'}`;
  return `${formatQuantity(qty, unit)} counted, ${comparison}`;
}

function OperationSummary({ operation }: { operation: StockOperation }) {
  const createLink = useRecordLink();
  const { order, job, destinationWarehouse } = operation;
  const openEntry = createLink('JournalEntry', operation.entryId);
  return (
    <RecordSummary
      figure={formatMoney(operation.value, operation.currency)}
      title={operation.vendor?.name ?? OPERATION_KINDS[operation.kind].name}
      badge={
        operation.status === 'void' ? <Badge label="Void" tone="neutral" /> : <Badge label="Posted" tone="success" />
      }
      facts={[
        { label: 'Date', value: formatDate(operation.date) },
        { label: destinationWarehouse ? 'From' : 'Warehouse', value: operation.warehouse?.name },
        { label: 'To', value: destinationWarehouse?.name },
        { label: 'Job', value: job?.name, onPress: createLink('Job', job?.id) },
        { label: 'Purchase order', value: order?.name, onPress: createLink('PurchaseOrder', order?.id) },
        openEntry && { label: 'Journal entry', value: 'Open entry', onPress: openEntry },
        { label: 'Note', value: operation.note },
      ]}
    />
  );
}

function OperationLines({ operation: { lines, value, currency } }: { operation: StockOperation }) {
  const createLink = useRecordLink();
  const columns: ColumnList<StockOperationLine> = [
    { key: 'description', title: 'Item', slot: 'title', isUntruncated: true, render: line => line.description },
    { key: 'code', title: 'SKU', render: line => line.product?.code },
    { key: 'quantity', title: 'Quantity', flex: 2, slot: 'hidden', align: 'right', render: describeQuantity },
    {
      key: 'labeledQuantity',
      title: 'Quantity',
      isPhoneOnly: true,
      render: line => (line.expectedQty == null ? `Quantity ${describeQuantity(line)}` : describeQuantity(line)),
    },
    { key: 'value', title: 'Value', slot: 'amount', render: line => <Amount value={line.value} currency={currency} /> },
  ];
  return (
    <Section title={`Lines (${lines.length})`} icon="format-list-bulleted">
      <DataTable
        items={lines}
        columns={columns}
        getKey={line => line.id}
        onPressItem={
          lines.every(line => line.product) ? line => createLink('Product', line.product?.id)?.() : undefined
        }
        totals={{ description: 'Total', value: formatMoney(value, currency) }}
      />
    </Section>
  );
}

/** One operation, on its own screen or beside the list. */
export function OperationDetail({ id }: { id: string }) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const query = useGetStockOperation(orgId, id);
  const { name: entityName } = useEntityScope(query.data?.entityId);
  const voidDialog = useDisclosure();
  const { kind, number, allowedActions = [] } = query.data ?? {};

  async function voidOperation(reason: string) {
    await voidStockOperation(orgId, id, { reason: reason || undefined });
    showToast(`${number} was voided.`);
  }

  return (
    <DetailScreen
      title={kind ? `${OPERATION_KINDS[kind].name} ${number}` : 'Stock activity'}
      subtitle={entityName}
      query={query}
      history={query.data && { type: 'stock_operation', id }}
      menuActions={[
        allowedActions.includes('void') && {
          label: 'Void',
          icon: 'cancel',
          variant: 'danger',
          needsConnection: true,
          onPress: voidDialog.open,
        },
      ]}
      getPinnedActions={() => [
        allowedActions.includes('return') && {
          label: 'Return to vendor',
          variant: 'secondary',
          needsConnection: true,
          onPress: () => navigation.push('NewVendorReturn', { id }),
        },
      ]}
    >
      {operation => (
        <>
          <OperationSummary operation={operation} />
          <OperationLines operation={operation} />
          <ConfirmDialog
            {...voidDialog.props}
            title={`Void ${number}?`}
            message="Its quantities and its entry are reversed at the same cost. The number stays used, and it can't be undone."
            reason={{ label: 'Reason', isOptional: true }}
            confirmLabel={`Void ${number}`}
            variant="danger"
            onConfirm={voidOperation}
          />
        </>
      )}
    </DetailScreen>
  );
}
