import type { Payment, PaymentAllocation, PaymentBankDetails } from '../../../api/generated/api.schemas';
import { useGetPayment } from '../../../api/generated/payments';
import {
  Amount,
  Badge,
  Banner,
  Card,
  DataTable,
  DetailScreen,
  FactList,
  RecordSummary,
  Section,
  type ColumnList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatRate, isZero } from '../../../utils/money';
import { getKindName } from '../../documents/documentDisplay';
import { DOCUMENT_SIDES } from '../../documents/documentSides';
import {
  describeRealizedGain,
  getBankAmountLabel,
  METHOD_LABELS,
  PAYMENT_KIND_LABELS,
  PAYMENT_SIDES,
} from '../paymentDisplay';
import { VoidPaymentDialog } from './VoidPaymentDialog';

function PaymentOverview({ payment }: { payment: Payment }) {
  const navigation = useAppNavigation();
  const canOpenEntry = useCanOpenRoute()('JournalEntry');
  const { currency: baseCurrency } = useEntityScope(payment.entityId);
  const isVoid = payment.status === 'void';
  return (
    <RecordSummary
      figure={formatMoney(payment.amount, payment.currency)}
      title={payment.party.name}
      badge={<Badge label={isVoid ? 'Void' : 'Posted'} tone={isVoid ? 'neutral' : 'success'} />}
      facts={[
        { label: 'Date', value: formatDate(payment.date) },
        { label: payment.kind === 'write_off' ? 'Reason' : 'Reference', value: payment.reference },
        payment.currency !== baseCurrency && {
          label: `In ${baseCurrency}`,
          value: `${formatMoney(payment.baseAmount, baseCurrency)} at ${formatRate(payment.fxRate)}`,
        },
        describeRealizedGain(payment, baseCurrency),
        canOpenEntry && {
          label: 'Journal entry',
          value: 'Open entry',
          onPress: () => navigation.push('JournalEntry', { id: payment.entryId }),
        },
      ]}
    >
      {isVoid && <Banner isInset tone="neutral" message="Its entry was reversed, and it no longer settles anything." />}
    </RecordSummary>
  );
}

function AllocationTable({ payment: { side, currency, allocations, overpayment } }: { payment: Payment }) {
  const navigation = useAppNavigation();
  const columns: ColumnList<PaymentAllocation> = [
    { key: 'number', title: 'Number', slot: 'title', flex: 1, render: ({ number }) => number },
    {
      key: 'kind',
      title: 'Type',
      render: item => (item === overpayment ? 'Kept as credit' : getKindName({ side, kind: item.kind })),
    },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: ({ amount }) => <Amount value={amount} currency={currency} />,
    },
  ];
  return (
    <Section title="Allocated to" icon="format-list-checks">
      <DataTable
        items={overpayment ? [...allocations, overpayment] : allocations}
        columns={columns}
        getKey={({ docId }) => docId}
        onPressItem={({ docId }) => navigation.push(DOCUMENT_SIDES[side].routes.detail, { id: docId })}
      />
    </Section>
  );
}

function BankDetails({ payment, bank }: { payment: Payment; bank: PaymentBankDetails }) {
  return (
    <Section title="Bank" icon="bank-outline">
      <Card>
        <FactList
          facts={[
            { label: 'Account', value: bank.account.name },
            { label: 'Method', value: METHOD_LABELS[bank.method] },
            !isZero(bank.fee) && { label: 'Bank fee', value: formatMoney(bank.fee, bank.currency) },
            {
              label: getBankAmountLabel(payment.side, payment.kind === 'refund'),
              value: formatMoney(bank.amount, bank.currency),
            },
          ]}
        />
      </Card>
    </Section>
  );
}

/** One payment, refund, applied credit or write-off, on its own screen or beside the list. */
export function PaymentDetail({ id }: { id: string }) {
  const query = useGetPayment(useOrganization().orgId, id);
  const { data } = query;
  const { name: entityName } = useEntityScope(data?.entityId);
  const voidDialog = useDisclosure();
  return (
    <>
      <DetailScreen
        title={data ? `${PAYMENT_KIND_LABELS[data.kind]} ${data.number}` : 'Payment'}
        subtitle={entityName}
        query={query}
        history={data && { type: PAYMENT_SIDES[data.side].recordType, id }}
        menuActions={[
          data?.allowedActions.includes('void') && {
            label: 'Void',
            icon: 'cancel',
            variant: 'danger',
            needsConnection: true,
            onPress: voidDialog.open,
          },
        ]}
      >
        {payment => (
          <>
            <PaymentOverview payment={payment} />
            <AllocationTable payment={payment} />
            {payment.bank && <BankDetails payment={payment} bank={payment.bank} />}
          </>
        )}
      </DetailScreen>
      {data && voidDialog.isOpen && <VoidPaymentDialog payment={data} onClose={voidDialog.close} />}
    </>
  );
}
