import type { Entity, SpendRequest, SpendStatus, Verdict } from '../../../api/generated/api.schemas';
import type { Action } from '../../../components';
import { formatDate, formatMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getFirstOpenDate, isDateClosed } from '../../../utils/periods';
import { formatCount } from '../../../utils/text';

export const MAX_COMMENT_LENGTH = 2000;
export const ABOVE_LIMIT_MESSAGE =
  'Above your limit: your approval counts as a sign-off, and someone with a higher limit decides.';

/** In the order of their buttons. */
export const VERDICTS: Record<Verdict, Pick<Action, 'label' | 'variant'>> = {
  reject: { label: 'Reject', variant: 'dangerOutline' },
  request_changes: { label: 'Send back', variant: 'secondary' },
  approve: { label: 'Approve', variant: 'success' },
};

/** What a decision did, given the status that it left. A request that is still submitted has more steps. */
export function describeOutcome(status: SpendStatus): string {
  const outcomes: Partial<Record<SpendStatus, string>> = {
    submitted: 'signed off',
    changes_requested: 'sent back',
    rejected: 'rejected',
  };
  return outcomes[status] ?? 'approved';
}

function describeFinalApproval(request: SpendRequest, entity: Entity | undefined): string {
  const { type, date, payee, requester } = request;
  const amount = formatMoney(request.amount, request.currency);
  if (type === 'purchase') {
    return `${amount} is committed from the budget. Nothing is posted until it is spent.`;
  }
  if (type === 'bill') {
    return `${amount} may be posted as a bill and paid.`;
  }
  if (type === 'order') {
    return `${amount} may be ordered. It is committed from the budget when the order is sent.`;
  }
  const posting =
    entity && isDateClosed(date, entity)
      ? `${amount} is posted on ${formatDate(getFirstOpenDate(date, entity))}, as ${formatMonth(date)} is closed`
      : `${amount} is posted on ${formatDate(date)}`;
  return type === 'reimbursement' ? `${posting}, and is then owed to ${(payee ?? requester).name}.` : `${posting}.`;
}

function describeApproval(request: SpendRequest, entity: Entity | undefined): string {
  if (request.isAboveOwnLimit) {
    return ABOVE_LIMIT_MESSAGE;
  }
  const steps = request.approval?.steps ?? [];
  // A step for amounts above a limit is only projected, and a member with authority makes it unnecessary.
  const nextStep = steps.find(step => step.status === 'upcoming' && step.kind !== 'above_limit');
  const effect = describeFinalApproval(request, entity);
  if (nextStep) {
    return `This is not the last step: it goes on to the next approver. After the last one, ${effect}`;
  }
  // A policy's step can need each of several approvers.
  const mayNeedOthers = Boolean(request.approval?.policyName) && (request.approval?.waitingFor.length ?? 0) > 1;
  return mayNeedOthers ? `Once this step is complete, ${effect}` : effect;
}

function describeBulkApproval(requests: readonly SpendRequest[]): string {
  const effect = 'After its last step, an expense or reimbursement is posted and a purchase commits budget.';
  const signOffCount = requests.filter(request => request.isAboveOwnLimit).length;
  return signOffCount === 0
    ? effect
    : `${effect} For ${formatCount(signOffCount, 'request')} above your limit, your approval counts as a sign-off.`;
}

/** The effect of `verdict`, as the approver reads it before confirming. */
export function describeEffect(verdict: Verdict, requests: readonly SpendRequest[], entities: readonly Entity[]) {
  const [first] = requests;
  const isBulk = requests.length > 1;
  const recipient = isBulk ? 'Each requester' : first.requester.name;
  switch (verdict) {
    case 'approve':
      return isBulk
        ? describeBulkApproval(requests)
        : describeApproval(
            first,
            entities.find(entity => entity.id === first.entityId),
          );
    case 'reject':
      return `${recipient} sees your reason. A rejection can't be undone.`;
    case 'request_changes':
      return `${recipient} can edit and resubmit, and approval then starts from the first step.`;
  }
}
