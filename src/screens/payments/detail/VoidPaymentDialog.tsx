import type { Payment } from '../../../api/generated/api.schemas';
import { voidPayment } from '../../../api/generated/payments';
import { ConfirmDialog, showToast } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatDate, formatMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { isDateClosed } from '../../../utils/periods';
import { isMoneyIn } from '../paymentDisplay';

const MAX_NAMED_DOCUMENT_COUNT = 3;

function describeEffects({ side, kind, currency, allocations, overpayment, bank }: Payment): string[] {
  const documentNames =
    allocations.length > MAX_NAMED_DOCUMENT_COUNT
      ? `${allocations.length} documents`
      : allocations.map(({ number }) => number).join(', ');
  const direction = isMoneyIn(side, kind === 'refund') ? 'comes off' : 'goes back on';
  return [
    documentNames && `What it settled on ${documentNames} becomes open again.`,
    overpayment && `The credit of ${formatMoney(overpayment.amount, currency)} is canceled.`,
    bank && `${formatMoney(bank.amount, bank.currency)} ${direction} ${bank.account.name} in the books.`,
  ].filter((sentence): sentence is string => Boolean(sentence));
}

export function VoidPaymentDialog({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { orgId, entity } = useEntityScope(payment.entityId);
  const timing = isDateClosed(payment.date, entity)
    ? `in an open month, as ${formatMonth(payment.date)} is closed`
    : `on ${formatDate(payment.date)}`;

  async function submitVoid(reason: string) {
    await voidPayment(orgId, payment.id, { reason: reason || undefined });
    showToast(`${payment.number} was voided.`);
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Void ${payment.number}?`}
      message={[...describeEffects(payment), `The reversal is posted ${timing}, and can't be undone.`].join(' ')}
      reason={{ label: 'Reason', isOptional: true }}
      confirmLabel="Void"
      variant="danger"
      onConfirm={submitVoid}
      onClose={onClose}
    />
  );
}
