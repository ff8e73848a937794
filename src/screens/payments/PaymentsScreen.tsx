import { PaymentKind, type DocumentSide, type Payment } from '../../api/generated/api.schemas';
import { getListPaymentsQueryKey, listPayments } from '../../api/generated/payments';
import {
  Amount,
  Badge,
  ContextSelect,
  ContextStrip,
  ListScreen,
  useListQuery,
  type ColumnList,
} from '../../components';
import { useEntityColumn } from '../../components/records';
import { useChooseEntity } from '../../hooks/useChooseEntity';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { parseEnumValue } from '../../utils/routeParams';
import { DOCUMENT_SIDES } from '../documents/documentSides';
import { PaymentDetail } from './detail/PaymentDetail';
import { PAYMENT_KIND_LABELS, PAYMENT_SIDES } from './paymentDisplay';
import type { PaymentListParams } from './routes';

const KIND_OPTIONS = [
  { value: 'all', label: 'All types' },
  { value: 'payment', label: 'Payments' },
  { value: 'refund', label: 'Refunds' },
  { value: 'credit', label: 'Credits applied' },
  { value: 'write_off', label: 'Write-offs' },
];

function renderBadge({ status, kind }: Payment) {
  if (status === 'void') {
    return <Badge label="Void" tone="neutral" />;
  }
  return <Badge label={PAYMENT_KIND_LABELS[kind]} tone={kind === 'payment' ? 'success' : 'info'} />;
}

function usePaymentColumns(side: DocumentSide): ColumnList<Payment> {
  const { isConsolidated, currency: baseCurrency } = useEntityScope();
  return [
    { key: 'number', title: 'Number', width: 88, render: ({ number }) => number },
    { key: 'party', title: DOCUMENT_SIDES[side].partyLabel, slot: 'title', render: ({ party }) => party.name },
    { key: 'date', title: 'Date', width: 92, render: ({ date }) => formatDate(date) },
    useEntityColumn(),
    { key: 'account', title: 'Bank account', slot: 'hidden', flex: 1.6, render: ({ bank }) => bank?.account.name },
    { key: 'reference', title: 'Reference', slot: 'hidden', render: ({ reference }) => reference },
    { key: 'kind', title: 'Type', slot: 'badge', width: 110, render: renderBadge },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      render: ({ amount, currency }) => (
        <Amount value={amount} currency={currency} showsSymbol={isConsolidated || currency !== baseCurrency} />
      ),
    },
  ];
}

function useCreateActions(side: DocumentSide) {
  const navigation = useAppNavigation();
  const chooseEntity = useChooseEntity();
  const canPay = useHasPermission(PAYMENT_SIDES[side].payPermission);
  const createAction = (label: string, openForm: (entityId: string) => void) =>
    canPay && { label, needsConnection: true, onPress: () => chooseEntity(entity => openForm(entity.id)) };
  return {
    payAction: createAction('Record payment', entityId => navigation.navigate('NewPayment', { side, entityId })),
    refundAction: createAction('Record refund', entityId =>
      navigation.navigate('NewPayment', { side, entityId, isRefund: 'true' }),
    ),
    runAction:
      side === 'purchases' && createAction('Pay bills', entityId => navigation.navigate('PayBills', { entityId })),
  };
}

export default function PaymentsScreen({ route }: Pick<RouteProps<'CustomerPayments' | 'VendorPayments'>, 'route'>) {
  const side: DocumentSide = route.name === 'CustomerPayments' ? 'sales' : 'purchases';
  const { title, emptyMessage } = PAYMENT_SIDES[side];
  const navigation = useAppNavigation();
  const { orgId, entityParam } = useEntityScope();
  const search = useSearch();
  const kind = parseEnumValue(PaymentKind, route.params?.kind);
  const params = { side, kind, entity: entityParam, search: search.term };
  const query = useListQuery({
    queryKey: getListPaymentsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listPayments(orgId, { ...params, cursor }, undefined, signal),
  });
  const { payAction, refundAction, runAction } = useCreateActions(side);
  const setParams = (changes: PaymentListParams) => navigation.setParams(changes);
  return (
    <ListScreen
      title={title}
      actions={[
        runAction && { ...runAction, icon: 'cash-multiple' },
        payAction && { ...payAction, icon: 'plus', isPrimary: true },
      ]}
      menuActions={[refundAction && { ...refundAction, icon: 'cash-refund' }]}
      header={
        <ContextStrip>
          <ContextSelect
            icon="filter-variant"
            title="Type"
            options={KIND_OPTIONS}
            value={kind ?? 'all'}
            onChange={value => setParams({ kind: parseEnumValue(PaymentKind, value) })}
          />
        </ContextStrip>
      }
      query={query}
      columns={usePaymentColumns(side)}
      getKey={payment => payment.id}
      search={search}
      searchPlaceholder={`Search ${DOCUMENT_SIDES[side].partyKind}, number or reference`}
      onClearFilters={kind && (() => setParams({ kind: undefined }))}
      onPressItem={({ id }) => navigation.navigate('Payment', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => setParams({ open }),
        render: id => <PaymentDetail id={id} />,
      }}
      empty={{ icon: 'cash-check', title: 'No payments yet', message: emptyMessage, action: payAction }}
    />
  );
}
