import type { SpendRequest } from '../../../api/generated/api.schemas';
import { Amount, Text, type ColumnList } from '../../../components';
import { SPEND_TYPES } from '../../../components/spend';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { getDistinctVendorName } from '../distinctVendorName';
import { useGroupCurrency } from '../useGroupCurrency';
import { RequestBadges } from './RequestBadges';

/** A cell's second line. */
function Caption({ text }: { text: string | undefined }) {
  return <Text variant="secondary" weight="regular">{`\n${text}`}</Text>;
}

export function useInboxColumns(): ColumnList<SpendRequest> {
  const { entities } = useOrganization();
  const groupCurrency = useGroupCurrency();
  return [
    { key: 'date', title: 'Date', width: 88, isSortable: true, render: request => formatDate(request.date) },
    {
      key: 'description',
      title: 'Request',
      slot: 'title',
      flex: 3,
      render: request => (
        <>
          {request.description}
          <Caption
            text={joinFacts([`${SPEND_TYPES[request.type].label} ${request.number}`, getDistinctVendorName(request)])}
          />
        </>
      ),
    },
    {
      key: 'requester',
      title: 'Requested by',
      flex: 1.4,
      render: ({ requester, entityId }) => (
        <>
          {requester.name}
          {entities.length > 1 && <Caption text={entities.find(({ id }) => id === entityId)?.name} />}
        </>
      ),
    },
    { key: 'notes', title: 'Notes', slot: 'badge', flex: 3, render: request => <RequestBadges request={request} /> },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      isSortable: true,
      render: ({ amount, currency, groupAmount }) => (
        <>
          <Amount value={amount} currency={currency} showsSymbol />
          {groupAmount && currency !== groupCurrency ? (
            <Caption text={formatMoney(groupAmount, groupCurrency)} />
          ) : null}
        </>
      ),
    },
  ];
}
