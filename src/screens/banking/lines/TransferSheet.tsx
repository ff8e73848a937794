import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { BankLine } from '../../../api/generated/api.schemas';
import { transferBankLine } from '../../../api/generated/bank-lines';
import {
  createAmountSchema,
  createOptionSchema,
  FormAmountField,
  FormSheet,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { FormRecordPicker, type RecordOption } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { isNegative } from '../../../utils/money';
import { formatLineSummary } from '../bankDisplay';
import { PostingDateNotice } from './PostingDateNotice';

const schema = z.object({
  bankAccount: createOptionSchema<RecordOption>('Choose an account.'),
  amount: createAmountSchema({ isOptional: true }),
});

export function TransferSheet({ line, onClose }: { line: BankLine; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(schema, { bankAccount: null, amount: '' });
  const { control } = form;
  const otherCurrency = useWatch({ control, name: 'bankAccount' })?.code ?? line.currency;
  const isOutgoing = isNegative(line.amount);

  async function saveTransfer({ bankAccount, amount }: z.output<typeof schema>) {
    await transferBankLine(orgId, line.id, { bankAccountId: bankAccount.value, amount: amount || undefined });
    showToast('Transfer recorded.');
  }

  return (
    <FormSheet
      title="Transfer"
      subtitle={formatLineSummary(line)}
      {...{ form, onClose }}
      submitActions={[{ label: 'Record transfer', onSubmit: saveTransfer }]}
    >
      <PostingDateNotice line={line} />
      <FormRecordPicker
        control={control}
        name="bankAccount"
        label={isOutgoing ? 'To account' : 'From account'}
        kind="bankAccount"
        entityId={line.entityId}
        onValueChange={() => form.setValue('amount', '')}
      />
      {otherCurrency !== line.currency && (
        <FormAmountField
          control={control}
          name="amount"
          label={isOutgoing ? 'Amount received' : 'Amount sent'}
          currency={otherCurrency}
        />
      )}
      <Text variant="secondary">Record it once. The other account's statement line then matches this entry.</Text>
    </FormSheet>
  );
}
