import type { SpendRequestDetail } from '../../../api/generated/api.schemas';
import { Banner } from '../../../components';
import { describeWaiting } from '../../../components/spend';
import { useProfile } from '../../../hooks/useOrganization';
import { formatDate, formatMonth } from '../../../utils/dates';
import { ABOVE_LIMIT_MESSAGE } from '../decisions/decisionEffects';

function describeRejectedExpense({ type, status, entryId, requester }: SpendRequestDetail): string | undefined {
  if (type !== 'expense' || status !== 'rejected') {
    return undefined;
  }
  return entryId
    ? `The company paid this, so ${requester.name} owes it back.`
    : 'The company was not charged, so nothing is owed.';
}

function describeStop({ status, approver, comment }: SpendRequestDetail): string | undefined {
  const verb = status === 'rejected' ? 'rejected this' : status === 'changes_requested' && 'asked for changes';
  return verb && approver && comment ? `${approver.name} ${verb}: “${comment}”` : undefined;
}

/** Says nothing to an approver whom the request waits for, as its status badge does. */
function describeWait(request: SpendRequestDetail, userId: string): string | undefined {
  const message = describeWaiting(request, userId);
  if (!request.allowedActions.includes('approve')) {
    return message;
  }
  const isAwaited = request.approval?.waitingFor.some(member => member.userId === userId);
  return isAwaited ? undefined : `${message}. You can decide it too.`;
}

/** What the request waits for, why it stopped, and anything unusual about its posting. */
export function RequestNotices({ request }: { request: SpendRequestDetail }) {
  const { approval, date, postingDate, priorRateDate } = request;
  const waitingMessage = describeWait(request, useProfile().id);
  const stopMessage = describeStop(request);
  const debtMessage = describeRejectedExpense(request);
  return (
    <>
      {approval?.blockedMessage ? <Banner isInset tone="warning" message={approval.blockedMessage} /> : null}
      {waitingMessage && !approval?.blockedMessage ? (
        <Banner isInset icon="timer-sand" message={waitingMessage} />
      ) : null}
      {request.isAboveOwnLimit && <Banner isInset message={ABOVE_LIMIT_MESSAGE} />}
      {stopMessage ? (
        <Banner isInset tone={request.status === 'rejected' ? 'danger' : 'warning'} message={stopMessage} />
      ) : null}
      {debtMessage ? <Banner isInset tone="neutral" message={debtMessage} /> : null}
      {postingDate && postingDate !== date ? (
        <Banner
          isInset
          tone="neutral"
          icon="calendar-lock-outline"
          message={`${formatMonth(date)} was closed, so this was posted on ${formatDate(postingDate)}.`}
        />
      ) : null}
      {priorRateDate ? (
        <Banner
          isInset
          tone="neutral"
          message={`The exchange rate is from ${formatDate(priorRateDate)}, as ${formatDate(date)} had none.`}
        />
      ) : null}
    </>
  );
}
