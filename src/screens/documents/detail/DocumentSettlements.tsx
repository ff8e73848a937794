import type { Document, DocumentSettlement, PaymentKind } from '../../../api/generated/api.schemas';
import { Amount, DataTable, Section, type ColumnList } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

const KIND_LABELS: Record<PaymentKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
  credit: 'Credit applied',
  write_off: 'Write-off',
};

export function DocumentSettlements({ document }: { document: Document }) {
  const { settlements, currency } = document;
  const isStandard = document.kind === 'standard';
  const columns: ColumnList<DocumentSettlement> = [
    { key: 'kind', title: 'Type', slot: 'title', render: ({ kind }) => KIND_LABELS[kind] },
    { key: 'number', title: 'Number', render: ({ number }) => number },
    { key: 'date', title: 'Date', render: ({ date }) => formatDate(date) },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: ({ amount }) => <Amount value={amount} currency={currency} />,
    },
  ];
  return (
    <Section title={isStandard ? 'Payments and credits' : 'Used for'} icon="cash-check">
      <DataTable
        items={settlements}
        columns={columns}
        getKey={settlement => settlement.paymentId}
        totals={{ kind: isStandard ? 'Balance due' : 'Left to use', amount: formatMoney(document.balance, currency) }}
      />
    </Section>
  );
}
