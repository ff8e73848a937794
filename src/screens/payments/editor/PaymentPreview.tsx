import { useQuery } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { getErrorMessage, isApiError } from '../../../api/ApiError';
import type { NewPayment } from '../../../api/generated/api.schemas';
import { previewPayment } from '../../../api/generated/payments';
import { NOT_PERSISTED } from '../../../api/queryClient';
import { Banner, TotalBar } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney, isNegative } from '../../../utils/money';
import { describeRealizedGain, getBankAmountLabel } from '../paymentDisplay';
import type { PaymentPlan, PaymentSubject } from './paymentForm';

interface PaymentPreviewProps {
  subject: PaymentSubject;
  plan: PaymentPlan;
  /** Undefined while the form is incomplete. */
  input: NewPayment | undefined;
}

/** The payment as the server would record it. Both results are absent while `input` is changing. */
function usePreview(input: NewPayment | undefined) {
  const { orgId } = useOrganization();
  const bodyText = input && JSON.stringify(input);
  const settledText = useDebouncedValue(bodyText);
  const { data, error } = useQuery({
    ...NOT_PERSISTED,
    queryKey: [orgId, 'paymentPreview', settledText],
    queryFn: ({ signal }) => previewPayment(orgId, JSON.parse(settledText ?? ''), undefined, signal),
    enabled: settledText !== undefined,
    // A preview takes the entity's lock, and a refetch after the save would be refused.
    staleTime: 'static',
    gcTime: 0,
  });
  return bodyText === settledText ? { preview: data, error } : {};
}

/** What moves through the bank and the exchange difference, before the payment is saved. */
export function PaymentPreview({ subject, plan, input }: PaymentPreviewProps) {
  const { preview, error } = usePreview(input);
  const { submitCount } = useFormState();
  if (!preview?.bank) {
    const refusal = error && ((isApiError(error) && Object.values(error.fieldErrors)[0]) || getErrorMessage(error));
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
