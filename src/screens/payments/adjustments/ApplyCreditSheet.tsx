import Big from 'big.js';
import { z } from 'zod';
import type { Document } from '../../../api/generated/api.schemas';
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
import { formatCount } from '../../../utils/text';
import { DOCUMENT_SIDES } from '../../documents/documentSides';
import type { OpenDocuments } from '../useOpenDocuments';
import { adjustmentSchema } from './adjustmentForm';

const applicationSchema = adjustmentSchema.extend({ counterpartId: z.string() });

interface ApplyCreditSheetProps {
  document: Document;
  /** Not empty: the open credits for an invoice or bill, or the open invoices or bills for a credit. */
  counterparts: OpenDocuments;
  onClose: () => void;
}

export function ApplyCreditSheet({ document, counterparts, onClose }: ApplyCreditSheetProps) {
  const { id, number, side, balance, currency } = document;
  const { documents, isTruncated } = counterparts;
  const { orgId, today } = useEntityScope(document.entityId);
  const isCredit = document.kind !== 'standard';
  const getMaxAmount = (counterpartId: string) =>
    documents.find(other => other.id === counterpartId && Big(other.balance).lt(balance))?.balance ?? balance;
  const firstId = documents[0].id;
  const form = useZodForm(applicationSchema, { counterpartId: firstId, amount: getMaxAmount(firstId), date: today });
  const options = documents.map(other => ({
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
        hint={
          isTruncated
            ? `Only the oldest ${formatCount(
                documents.length,
                'document',
              )} are listed. To use a newer one, start from that document.`
            : undefined
        }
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
