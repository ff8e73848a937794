import type { Document, DocumentSettlement } from '../../../api/generated/api.schemas';
import { Amount, DataTable, Section, type ColumnList } from '../../../components';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { PAYMENT_KIND_LABELS } from '../../payments/paymentDisplay';

export function DocumentSettlements({ document }: { document: Document }) {
  const navigation = useAppNavigation();
  const { settlements, currency } = document;
  const isStandard = document.kind === 'standard';
  const columns: ColumnList<DocumentSettlement> = [
    { key: 'kind', title: 'Type', slot: 'title', render: ({ kind }) => PAYMENT_KIND_LABELS[kind] },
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
        onPressItem={({ paymentId }) => navigation.push('Payment', { id: paymentId })}
        totals={{ kind: isStandard ? 'Balance due' : 'Left to use', amount: formatMoney(document.balance, currency) }}
      />
    </Section>
  );
}
