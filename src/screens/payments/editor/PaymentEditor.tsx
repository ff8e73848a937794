import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { createPayment } from '../../../api/generated/payments';
import {
  FormAmountField,
  FormRow,
  FormScreen,
  FormSection,
  SelectField,
  showSuccess,
  useZodForm,
} from '../../../components';
import { FormExchangeRateField, FormRecordPicker, toOptionalRecordOption } from '../../../components/records';
import type { RecordReference } from '../../../api/generated/api.schemas';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DOCUMENT_SIDES } from '../../documents/documentSides';
import { BankFields, createBankValues } from '../BankFields';
import { getBankAmountLabel, PAYMENT_KIND_LABELS } from '../paymentDisplay';
import { useOpenDocuments } from '../useOpenDocuments';
import { AllocationSection } from './AllocationSection';
import {
  findPlanError,
  paymentSchema,
  planPayment,
  toNewPayment,
  type PaymentPlan,
  type PaymentSubject,
  type PaymentValues,
} from './paymentForm';
import { PaymentPreview } from './PaymentPreview';

interface SectionProps {
  subject: PaymentSubject;
  plan: PaymentPlan;
}

function AmountSection({ subject, plan }: SectionProps) {
  const { control, getValues, setValue } = useFormContext<PaymentValues>();

  function restartAllocation(currency: string | null) {
    setValue('currency', currency, { shouldDirty: true });
    setValue('enteredAllocations', null);
    setValue('fxRate', '');
    setValue('bankAmount', '');
    if (!getValues('isAmountEntered')) {
      setValue('amount', '');
    }
  }

  return (
    <FormSection>
      <FormRecordPicker
        control={control}
        name="party"
        kind={DOCUMENT_SIDES[subject.side].partyKind}
        entityId={subject.entity.id}
        onValueChange={() => restartAllocation(null)}
      />
      <FormRow>
        <FormAmountField
          control={control}
          name="amount"
          label="Amount"
          currency={plan.currency}
          onValueChange={amount => setValue('isAmountEntered', amount !== '')}
        />
        <SelectField label="Currency" options={CURRENCY_OPTIONS} value={plan.currency} onChange={restartAllocation} />
      </FormRow>
    </FormSection>
  );
}

function BankSection({ subject: { side, entity, isRefund }, plan }: SectionProps) {
  const { control, getValues, setValue } = useFormContext<PaymentValues>();
  const { currency, bankCurrency } = plan;
  return (
    <FormSection title="Bank" icon="bank-outline">
      <BankFields entityId={entity.id} onAccountChange={() => setValue('bankAmount', '')} />
      {plan.hasBankAmount && (
        <FormAmountField
          isOptional
          control={control}
          name="bankAmount"
          label={getBankAmountLabel(side, isRefund)}
          hint="As on the statement, after any fee. Leave it empty to use the rate."
          currency={bankCurrency}
        />
      )}
      {plan.hasRate && (
        <FormExchangeRateField
          name="fxRate"
          {...{ control, currency }}
          baseCurrency={entity.baseCurrency}
          date={getValues('date')}
        />
      )}
      <FormAmountField isOptional control={control} name="fee" label="Bank fee" currency={bankCurrency} />
    </FormSection>
  );
}

export function PaymentEditor({ subject, party }: { subject: PaymentSubject; party?: RecordReference }) {
  const { side, entity, isRefund, document } = subject;
  const navigation = useAppNavigation();
  const { orgId, today } = useEntityScope(entity.id);
  const form = useZodForm(paymentSchema, {
    ...createBankValues(today),
    party: toOptionalRecordOption(party),
    amount: document?.balance ?? '',
    isAmountEntered: false,
    currency: null,
    enteredAllocations: null,
    fxRate: '',
    bankAmount: '',
    fee: '',
  });
  useWatch({ control: form.control });
  const values = form.getValues();
  const partyId = values.party?.value;
  const query = useOpenDocuments(side, { entity: entity.id, partyId, isCredit: isRefund }, partyId !== undefined);
  const plan = planPayment(subject, values, query.data?.documents ?? []);
  const planError = partyId && !query.data ? 'The open documents have not loaded yet.' : findPlanError(subject, plan);
  const validValues = planError ? undefined : paymentSchema.safeParse({ ...values, reference: '' }).data;
  const title = isRefund ? 'Record refund' : 'Record payment';

  async function savePayment(submitted: z.output<typeof paymentSchema>) {
    const { id, kind, number } = await createPayment(orgId, toNewPayment(subject, submitted, plan));
    showSuccess(`${PAYMENT_KIND_LABELS[kind]} ${number} recorded`);
    navigation.replace('Payment', { id });
  }

  return (
    <FormScreen
      title={title}
      subtitle={entity.name}
      form={form}
      footer={<PaymentPreview {...{ subject, plan }} input={validValues && toNewPayment(subject, validValues, plan)} />}
      submitActions={[{ label: title, disabledReason: planError, onSubmit: savePayment }]}
    >
      <AmountSection {...{ subject, plan }} />
      {partyId && <AllocationSection {...{ subject, plan, query }} />}
      <BankSection {...{ subject, plan }} />
    </FormScreen>
  );
}
