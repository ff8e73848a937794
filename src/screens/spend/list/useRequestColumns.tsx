import type { SpendRequest } from '../../../api/generated/api.schemas';
import { Amount, Avatar, type ColumnList } from '../../../components';
import { useEntityColumn } from '../../../components/records';
import { ALLOWANCE_KINDS, describeWaiting, SPEND_TYPES, SpendStatusBadge } from '../../../components/spend';
import { useProfile } from '../../../hooks/useOrganization';
import { formatDate, formatShortDate } from '../../../utils/dates';
import { joinFacts } from '../../../utils/text';

/** The label and icon of the request's type, or of its allowance when it claims only one kind. */
function getRequestKind({ type, lines }: SpendRequest) {
  const kind = lines.at(0)?.allowance?.kind;
  return kind && lines.every(line => line.allowance?.kind === kind) ? ALLOWANCE_KINDS[kind] : SPEND_TYPES[type];
}

/** Whom the request waits for, or who decided it. */
function describeProgress(request: SpendRequest, userId: string): string | undefined {
  const { status, type, approver, batch } = request;
  const describeDecision = (verb: string) => (approver ? `${verb} by ${approver.name}` : undefined);
  switch (status) {
    case 'submitted':
      return describeWaiting(request, userId);
    case 'changes_requested':
      return describeDecision('Sent back');
    case 'rejected':
      return describeDecision('Rejected');
    case 'approved':
      return type === 'reimbursement' ? 'Waiting for payment' : describeDecision('Approved');
    case 'paid':
      return batch ? `Paid in ${batch.name}` : undefined;
    default:
      return undefined;
  }
}

export function useRequestColumns({ showsRequester }: { showsRequester: boolean }): ColumnList<SpendRequest> {
  const userId = useProfile().id;
  const entityColumn = useEntityColumn<SpendRequest>();

  /** The progress gets a line of its own, so that the other facts never push it out of the row. */
  function describeRow(item: SpendRequest): string {
    const entityName = entityColumn && String(entityColumn.render(item));
    const facts = joinFacts([formatShortDate(item.date), showsRequester && item.requester.name, entityName]);
    return `${facts}\n${describeProgress(item, userId) ?? getRequestKind(item).label}`;
  }

  return [
    {
      key: 'icon',
      title: 'Type',
      slot: 'leading',
      isPhoneOnly: true,
      render: item => <Avatar icon={getRequestKind(item).icon} />,
    },
    { key: 'date', title: 'Date', slot: 'hidden', width: 92, isSortable: true, render: item => formatDate(item.date) },
    { key: 'facts', title: 'Details', isPhoneOnly: true, isUntruncated: true, render: describeRow },
    { key: 'description', title: 'Description', slot: 'title', render: item => item.description },
    { key: 'type', title: 'Type', slot: 'hidden', width: 108, render: item => getRequestKind(item).label },
    showsRequester && {
      key: 'requester',
      title: 'Requester',
      slot: 'hidden',
      flex: 1.2,
      render: item => item.requester.name,
    },
    entityColumn && { ...entityColumn, slot: 'hidden' },
    { key: 'progress', title: 'Progress', slot: 'hidden', flex: 2, render: item => describeProgress(item, userId) },
    { key: 'status', title: 'Status', slot: 'badge', width: 116, render: item => <SpendStatusBadge request={item} /> },
    {
      key: 'amount',
      title: 'Amount',
      slot: 'amount',
      isSortable: true,
      render: item => <Amount value={item.amount} currency={item.currency} showsSymbol />,
    },
  ];
}
