import Big from 'big.js';
import { View } from 'react-native';
import type { DocumentSummary, PurchaseOrderDetail, PurchaseOrderLine } from '../../../api/generated/api.schemas';
import {
  Amount,
  Badge,
  DataTable,
  ProgressBar,
  RecordSummary,
  Section,
  Text,
  tw,
  type ColumnList,
} from '../../../components';
import { formatAccountName } from '../../../components/records';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { calculatePercent, formatMoney, formatNumber, formatPercent, isZero, sumAmounts } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { ApprovalBanner } from '../../documents/detail/ApprovalBanner';
import { getKindName, getStatusBadge } from '../../documents/documentDisplay';
import { formatQuantity, formatUnitPrice, getOrderBadge } from '../inventoryDisplay';
import { createOperationColumns } from '../operations/operationColumns';
import { useRecordLink } from '../useRecordLink';

interface OrderProps {
  order: PurchaseOrderDetail;
}

/** By value, so that a line of small parts counts for little. */
function OrderProgress({ order, label, field }: OrderProps & { label: string; field: 'receivedQty' | 'billedQty' }) {
  const value = sumAmounts(order.lines.map(line => Big(line[field]).times(line.unitCost).toFixed()));
  const percent = calculatePercent(value, order.total) ?? '0';
  return (
    <View style={tw`flex-1 gap-1`}>
      <Text variant="secondary">{`${label} ${formatPercent(percent, { decimals: 0 })}`}</Text>
      <ProgressBar label={label} percent={Number(percent)} color={field === 'receivedQty' ? 'primary' : 'success'} />
    </View>
  );
}

export function OrderOverview({ order }: OrderProps) {
  const createLink = useRecordLink();
  const { status, approval, purchaseRequest, expectedDate } = order;
  return (
    <RecordSummary
      figure={formatMoney(order.total, order.currency)}
      title={order.vendor.name}
      badge={<Badge {...getOrderBadge(status, approval?.status)} />}
      facts={[
        { label: 'Date', value: formatDate(order.date) },
        { label: 'Deliver by', value: expectedDate && formatDate(expectedDate) },
        { label: 'Deliver to', value: order.warehouse?.name },
        purchaseRequest && {
          label: 'Purchase request',
          value: formatAccountName(purchaseRequest),
          onPress: createLink('SpendRequest', purchaseRequest.id),
        },
        { label: 'Notes', value: order.notes },
      ]}
    >
      {status === 'draft' && approval && <ApprovalBanner approval={approval} outcome="sent" />}
      {status !== 'draft' && !isZero(order.total) && (
        <View style={tw`flex-row gap-4`}>
          <OrderProgress order={order} label="Received" field="receivedQty" />
          <OrderProgress order={order} label="Billed" field="billedQty" />
        </View>
      )}
    </RecordSummary>
  );
}

function describeProgress({ receivedQty, returnedQty, billedQty }: PurchaseOrderLine): string {
  const counts = { received: receivedQty, returned: returnedQty, billed: billedQty };
  const facts = Object.entries(counts).map(([label, count]) => !isZero(count) && `${formatNumber(count)} ${label}`);
  return facts.filter(Boolean).join(', ') || 'None received';
}

export function OrderLines({ order: { lines, currency, total, status } }: OrderProps) {
  const describeCoding = (line: PurchaseOrderLine) =>
    joinFacts([
      line.product?.code,
      !line.isStocked && formatAccountName(line.account),
      line.job?.name,
      line.class?.name,
    ]);
  const columns: ColumnList<PurchaseOrderLine> = [
    { key: 'description', title: 'Item', slot: 'title', isUntruncated: true, render: line => line.description },
    {
      key: 'pricing',
      title: 'Quantity and cost',
      flex: 1.6,
      render: line => `${formatQuantity(line.qty, line.unit)} × ${formatUnitPrice(line.unitCost, currency)}`,
    },
    status !== 'draft' && {
      key: 'progress',
      title: 'Progress',
      flex: 2,
      isUntruncated: true,
      render: describeProgress,
    },
    { key: 'coding', title: 'Details', flex: 1.4, isUntruncated: true, render: describeCoding },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: line => <Amount value={line.amount} currency={currency} />,
    },
  ];
  return (
    <Section title={`Lines (${lines.length})`} icon="format-list-bulleted">
      <DataTable
        items={lines}
        columns={columns}
        getKey={line => line.id}
        totals={{ description: 'Total before tax', amount: formatMoney(total, currency) }}
      />
    </Section>
  );
}

export function OrderOperations({ order }: OrderProps) {
  const navigation = useAppNavigation();
  const canOpen = useCanOpenRoute()('StockOperation');
  return (
    <Section title="Receipts and returns" icon="truck-delivery-outline">
      <DataTable
        items={order.operations}
        columns={createOperationColumns()}
        getKey={operation => operation.id}
        onPressItem={canOpen ? ({ id }) => navigation.push('StockOperation', { id }) : undefined}
      />
    </Section>
  );
}

export function OrderBills({ order }: OrderProps) {
  const navigation = useAppNavigation();
  const columns: ColumnList<DocumentSummary> = [
    {
      key: 'number',
      title: 'Document',
      slot: 'title',
      render: bill => `${getKindName(bill)} ${bill.number ?? 'draft'}`,
    },
    { key: 'date', title: 'Date', width: 88, render: ({ date }) => formatDate(date) },
    { key: 'reference', title: 'Reference', render: ({ reference }) => reference },
    { key: 'status', title: 'Status', slot: 'badge', width: 128, render: bill => <Badge {...getStatusBadge(bill)} /> },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      render: ({ total, currency }) => <Amount value={total} currency={currency} showsSymbol />,
    },
  ];
  return (
    <Section title="Bills and credits" icon="clipboard-text-outline">
      <DataTable
        items={order.bills}
        columns={columns}
        getKey={bill => bill.id}
        onPressItem={({ id }) => navigation.push('Bill', { id })}
      />
    </Section>
  );
}
