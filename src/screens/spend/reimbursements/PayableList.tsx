import { useState, type ReactNode } from 'react';
import type { SpendRequest } from '../../../api/generated/api.schemas';
import { getListSpendRequestsQueryKey, listSpendRequests } from '../../../api/generated/spend';
import {
  Amount,
  BulkBar,
  getListItems,
  ListScreen,
  TotalBar,
  useListQuery,
  type ColumnList,
} from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useChooseEntity } from '../../../hooks/useChooseEntity';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { useSelection, type Selection } from '../../../hooks/useSelection';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { RecordPaymentSheet } from './RecordPaymentSheet';

const MAX_BATCH_SIZE = 500;

function spansEntities(requests: readonly SpendRequest[]): boolean {
  return new Set(requests.map(request => request.entityId)).size > 1;
}

function findPaymentError(requests: readonly SpendRequest[]): string | undefined {
  if (spansEntities(requests)) {
    return 'Each entity pays its own. Select from one entity at a time.';
  }
  return requests.length > MAX_BATCH_SIZE ? `Select at most ${MAX_BATCH_SIZE}.` : undefined;
}

/** A reimbursement is paid in its entity's base currency. */
function usePaymentAmounts() {
  const { entities } = useOrganization();
  const getCurrency = ({ entityId, currency }: SpendRequest) =>
    entities.find(({ id }) => id === entityId)?.baseCurrency ?? currency;
  const formatTotals = (requests: readonly SpendRequest[]) =>
    [...new Set(requests.map(getCurrency))]
      .map(currency => {
        const amounts = requests.filter(item => getCurrency(item) === currency).map(item => item.baseAmount);
        return formatMoney(sumAmounts(amounts), currency);
      })
      .join(' + ');
  return { getCurrency, formatTotals };
}

function useColumns(requests: readonly SpendRequest[]): ColumnList<SpendRequest> {
  const { getCurrency } = usePaymentAmounts();
  const isConverted = (item: SpendRequest) => item.currency !== getCurrency(item);
  return [
    { key: 'payee', title: 'Pay to', slot: 'title', flex: 1.4, render: item => (item.payee ?? item.requester).name },
    { key: 'description', title: 'Description', flex: 2.4, render: item => item.description },
    { key: 'number', title: 'Number', slot: 'hidden', width: 80, render: item => item.number },
    { key: 'date', title: 'Date', width: 92, render: item => formatShortDate(item.date) },
    useEntityColumn(),
    requests.some(isConverted) && {
      key: 'claimed',
      title: 'Claimed as',
      slot: 'secondaryAmount',
      render: item => isConverted(item) && formatMoney(item.amount, item.currency),
    },
    {
      key: 'amount',
      title: 'To pay',
      slot: 'amount',
      render: item => <Amount value={item.baseAmount} currency={getCurrency(item)} showsSymbol />,
    },
  ];
}

function usePayableQuery(search: string | undefined) {
  const { orgId, entityParam } = useEntityScope();
  const params = { entity: entityParam, view: 'payable', sort: 'oldest', search } as const;
  return useListQuery({
    queryKey: getListSpendRequestsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listSpendRequests(orgId, { ...params, cursor }, undefined, signal),
  });
}

/** A payment belongs to one entity, so this asks which when the list has several. */
function useSelectAll(requests: readonly SpendRequest[], selection: Selection): () => void {
  const chooseEntity = useChooseEntity();
  const selectEntity = (entityId: string) =>
    selection.setKeys(requests.filter(request => request.entityId === entityId).map(request => request.id));
  return () =>
    spansEntities(requests) ? chooseEntity(({ id }) => selectEntity(id)) : selectEntity(requests[0].entityId);
}

export function PayableList({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  const search = useSearch();
  const selection = useSelection();
  const query = usePayableQuery(search.term);
  const { formatTotals } = usePaymentAmounts();
  // A copy of the selection, which empties while the sheet is still open, as the paid requests leave the list.
  const [requestsToPay, setRequestsToPay] = useState<SpendRequest[]>();
  const requests = getListItems(query.data);
  const selected = requests.filter(request => selection.keys.has(request.id));
  const selectAll = useSelectAll(requests, selection);
  const payAction = {
    label: 'Record payment',
    needsConnection: true,
    disabledReason: findPaymentError(selected),
    onPress: () => setRequestsToPay(selected),
  };
  return (
    <ListScreen
      title="Reimbursements"
      actions={[
        requests.length > 0 && { label: 'Select all to pay', icon: 'check-all', isPrimary: true, onPress: selectAll },
      ]}
      {...{ header, query, search, selection }}
      columns={useColumns(requests)}
      getKey={request => request.id}
      getItemLabel={request => `${request.number} ${request.description}`}
      searchPlaceholder="Search name, description or number"
      onPressItem={({ id }) => navigation.navigate('SpendRequest', { id })}
      footer={
        selected.length > 0 ? (
          <BulkBar
            selectedCount={selected.length}
            summary={formatTotals(selected)}
            actions={[payAction]}
            onClear={selection.clear}
          />
        ) : (
          !query.hasNextPage && <TotalBar label="To pay" value={formatTotals(requests)} />
        )
      }
      empty={{
        icon: 'cash-check',
        tone: 'success',
        title: 'Nobody is waiting to be paid',
        message: 'Approved reimbursements appear here until you record their payment.',
      }}
    >
      {requestsToPay && (
        <RecordPaymentSheet
          requests={requestsToPay}
          onPaid={({ id }) => navigation.navigate('ReimbursementBatch', { id })}
          onClose={() => setRequestsToPay(undefined)}
        />
      )}
    </ListScreen>
  );
}
