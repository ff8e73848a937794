import Big from 'big.js';
import { z } from 'zod';
import type { Document, DocumentSummary } from '../../../api/generated/api.schemas';
import { applyCredit } from '../../../api/generated/payments';
import {
  FormAmountField,
  FormDateField,
  FormRow,
  FormSelectField,
  FormSheet,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { DOCUMENT_SIDES } from '../../documents/documentSides';
import { adjustmentSchema } from './adjustmentForm';

const applicationSchema = adjustmentSchema.extend({ counterpartId: z.string() });

interface ApplyCreditSheetProps {
  document: Document;
  /** Not empty: the open credits for an invoice or bill, or the open invoices or bills for a credit. */
  counterparts: DocumentSummary[];
  onClose: () => void;
}

export function ApplyCreditSheet({ document, counterparts, onClose }: ApplyCreditSheetProps) {
  const { id, number, side, balance, currency } = document;
  const { orgId, today } = useEntityScope(document.entityId);
  const isCredit = document.kind !== 'standard';
  const getMaxAmount = (counterpartId: string) =>
    counterparts.find(other => other.id === counterpartId && Big(other.balance).lt(balance))?.balance ?? balance;
  const firstId = counterparts[0].id;
  const form = useZodForm(applicationSchema, { counterpartId: firstId, amount: getMaxAmount(firstId), date: today });
  const options = counterparts.map(other => ({
    value: other.id,
    label: `${other.number}, ${formatMoney(other.balance, currency)} open`,
    description: formatDate(other.date),
  }));

  async function saveApplication({ counterpartId, amount, date }: z.output<typeof applicationSchema>) {
    const [creditId, docId] = isCredit ? [id, counterpartId] : [counterpartId, id];
    await applyCredit(orgId, { creditId, date, allocations: [{ docId, amount }] });
    showToast(`${formatMoney(amount, currency)} of credit was applied.`);
  }

  return (
    <FormSheet
      title="Apply credit"
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Apply', onSubmit: saveApplication }]}
    >
      <Text color="textSecondary">{`${number} has ${formatMoney(balance, currency)} open. No money moves.`}</Text>
      <FormSelectField
        control={form.control}
        name="counterpartId"
        label={isCredit ? DOCUMENT_SIDES[side].documentName : 'Credit'}
        options={options}
        onValueChange={counterpartId => form.setValue('amount', getMaxAmount(counterpartId))}
      />
      <FormRow>
        <FormAmountField control={form.control} name="amount" label="Amount" currency={currency} />
        <FormDateField control={form.control} name="date" label="Date" />
      </FormRow>
    </FormSheet>
  );
}
