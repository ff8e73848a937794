import { z } from 'zod';
import type { Document } from '../../../api/generated/api.schemas';
import { writeOffDocument } from '../../../api/generated/payments';
import {
  FormAmountField,
  FormDateField,
  FormRow,
  FormSheet,
  FormTextField,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatMoney } from '../../../utils/money';
import { adjustmentSchema } from './adjustmentForm';

const writeOffSchema = adjustmentSchema.extend({ reason: z.string().trim() });

const EFFECTS = {
  sales: 'The customer no longer owes what you write off, and it is charged to Bad debts.',
  purchases: 'You no longer owe what you write off, and it reduces General expenses.',
};

export function WriteOffSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { id, number, side, balance, currency } = document;
  const { orgId, today } = useEntityScope(document.entityId);
  const form = useZodForm(writeOffSchema, { amount: balance, date: today, reason: '' });

  async function saveWriteOff({ amount, date, reason }: z.output<typeof writeOffSchema>) {
    await writeOffDocument(orgId, { docId: id, amount, date, reason: reason || undefined });
    showToast(`${formatMoney(amount, currency)} was written off.`);
  }

  return (
    <FormSheet
      title={`Write off ${number}`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Write off', variant: 'danger', onSubmit: saveWriteOff }]}
    >
      <Text color="textSecondary">{`${formatMoney(balance, currency)} is open. ${EFFECTS[side]}`}</Text>
      <FormRow>
        <FormAmountField control={form.control} name="amount" label="Amount" currency={currency} />
        <FormDateField control={form.control} name="date" label="Date" />
      </FormRow>
      <FormTextField control={form.control} name="reason" label="Reason" isOptional />
    </FormSheet>
  );
}
