import { useFormState } from 'react-hook-form';
import type { NewPayment } from '../../../api/generated/api.schemas';
import { previewPayment } from '../../../api/generated/payments';
import { Banner, TotalBar } from '../../../components';
import { useWritePreview } from '../../../hooks/useWritePreview';
import { formatMoney, isNegative } from '../../../utils/money';
import { describeRealizedGain, getBankAmountLabel } from '../paymentDisplay';
import type { PaymentPlan, PaymentSubject } from './paymentForm';

interface PaymentPreviewProps {
  subject: PaymentSubject;
  plan: PaymentPlan;
  /** Undefined while the form is incomplete. */
  input: NewPayment | undefined;
}

/** What moves through the bank and the exchange difference, before the payment is saved. */
export function PaymentPreview({ subject, plan, input }: PaymentPreviewProps) {
  const { preview, refusal } = useWritePreview('paymentPreview', input, previewPayment);
  const { submitCount } = useFormState();
  if (!preview?.bank) {
    return (
      <>
        {refusal && submitCount === 0 ? <Banner tone="warning" message={refusal} /> : null}
        <TotalBar label="Allocated" value={formatMoney(plan.allocated, plan.currency)} />
      </>
    );
  }
  const gain = describeRealizedGain(preview, subject.entity.baseCurrency);
  return (
    <>
      {gain && (
        <Banner
          icon="swap-horizontal"
          tone={isNegative(preview.realizedGain) ? 'warning' : 'success'}
          message={`${gain.label}: ${gain.value}`}
        />
      )}
      <TotalBar
        label={getBankAmountLabel(subject.side, subject.isRefund)}
        value={formatMoney(preview.bank.amount, preview.bank.currency)}
      />
    </>
  );
}
