import type { DocumentSide, DocumentSummary } from '../../../api/generated/api.schemas';
import { Amount, Badge, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatDate, formatShortDate } from '../../../utils/dates';
import { formatMoney, isZero } from '../../../utils/money';
import { getKindName, getSignedAmount, getStatusBadge } from '../documentDisplay';
import { DOCUMENT_SIDES } from '../documentSides';

/** A phone row has room for one more fact: what is left of a partly settled document, or else its next date. */
function describeProgress({ kind, status, date, dueDate, balance, currency }: DocumentSummary): string {
  if (status === 'partial') {
    return `${formatMoney(balance, currency)} left`;
  }
  return kind === 'standard' && status === 'open' ? `Due ${formatShortDate(dueDate)}` : formatShortDate(date);
}

export function useDocumentColumns(side: DocumentSide): ColumnList<DocumentSummary> {
  const { isConsolidated, currency } = useEntityScope();
  const { partyLabel, referenceLabel } = DOCUMENT_SIDES[side];
  const renderAmount = (document: DocumentSummary, amount: string) => (
    <Amount
      value={getSignedAmount(document, amount)}
      currency={document.currency}
      showsSymbol={isConsolidated || document.currency !== currency}
    />
  );
  const dateLayout = { slot: 'hidden', width: 92, isSortable: true } as const;
  return [
    {
      key: 'number',
      title: 'Number',
      width: 88,
      render: document => document.number ?? (document.kind === 'credit' && getKindName(document)),
    },
    { key: 'party', title: partyLabel, slot: 'title', render: document => document.party.name },
    { key: 'progress', title: 'Due', isPhoneOnly: true, render: describeProgress },
    useEntityColumn(),
    !isConsolidated && {
      key: 'reference',
      title: referenceLabel,
      slot: 'hidden',
      render: ({ reference }) => reference,
    },
    { ...dateLayout, key: 'date', title: 'Date', render: ({ date }) => formatDate(date) },
    {
      ...dateLayout,
      key: 'dueDate',
      title: 'Due date',
      render: ({ kind, dueDate }) => kind === 'standard' && formatDate(dueDate),
    },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 120,
      render: document => <Badge {...getStatusBadge(document)} />,
    },
    {
      key: 'total',
      title: 'Total',
      slot: 'amount',
      isSortable: true,
      render: document => renderAmount(document, document.total),
    },
    {
      key: 'balance',
      title: 'Balance',
      slot: 'hidden',
      align: 'right',
      render: document => !isZero(document.balance) && renderAmount(document, document.balance),
    },
  ];
}
