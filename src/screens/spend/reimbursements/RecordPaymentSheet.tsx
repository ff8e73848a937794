import { z } from 'zod';
import type { ReimbursementBatch, SpendRequest } from '../../../api/generated/api.schemas';
import { payReimbursements } from '../../../api/generated/reimbursements';
import {
  Card,
  createDateSchema,
  createOptionSchema,
  Divider,
  FactRow,
  FormDateField,
  FormPickerField,
  FormSheet,
  showSuccess,
  Text,
  useZodForm,
  type PickerSource,
} from '../../../components';
import { useRecordSource, type RecordOption } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { useSoleBankAccount } from '../../payments/useSoleBankAccount';
import { groupByPayee } from './payees';

const paymentSchema = z.object({
  date: createDateSchema(),
  bankAccount: createOptionSchema<RecordOption>('Choose the account that pays.'),
});

function useBankAccountSource(entityId: string, currency: string): PickerSource<RecordOption> {
  const source = useRecordSource({ kind: 'bankAccount', entityId });
  return {
    ...source,
    queryKey: [...source.queryKey, currency],
    searchOptions: async (term, signal) =>
      (await source.searchOptions(term, signal)).filter(account => account.code === currency),
  };
}

interface RecordPaymentSheetProps {
  /** At least one, all of one entity. */
  requests: readonly SpendRequest[];
  onPaid: (batch: ReimbursementBatch) => void;
  onClose: () => void;
}

export function RecordPaymentSheet({ requests, onPaid, onClose }: RecordPaymentSheetProps) {
  const { entityId } = requests[0];
  const { orgId, name, currency, today } = useEntityScope(entityId);
  const form = useZodForm(paymentSchema, { date: today, bankAccount: null });
  const source = useBankAccountSource(entityId, currency);
  useSoleBankAccount(source, account => form.setValue('bankAccount', form.getValues('bankAccount') ?? account));
  const transfers = groupByPayee(
    requests.map(item => ({ payee: item.payee ?? item.requester, amount: item.baseAmount })),
  );

  async function recordPayment({ date, bankAccount }: z.output<typeof paymentSchema>) {
    const requestIds = requests.map(request => request.id);
    const batch = await payReimbursements(orgId, { entityId, date, bankAccountId: bankAccount.value, requestIds });
    showSuccess(`${batch.number} recorded`);
    onPaid(batch);
  }

  return (
    <FormSheet
      title="Record payment"
      subtitle={`${formatCount(requests.length, 'reimbursement')} | ${name}`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Record payment', onSubmit: recordPayment }]}
    >
      <FormPickerField control={form.control} name="bankAccount" label="Paid from" source={source} />
      <FormDateField control={form.control} name="date" label="Payment date" />
      <Card>
        {transfers.map(({ payee, total }) => (
          <FactRow key={payee.userId} label={payee.name} value={formatMoney(total, currency)} />
        ))}
        <Divider />
        <FactRow
          label="Total"
          value={<Text weight="bold">{formatMoney(sumAmounts(transfers.map(({ total }) => total)), currency)}</Text>}
        />
      </Card>
      <Text variant="secondary">
        This posts the payment and tells each person. It moves no money: export the payment list for your bank next.
      </Text>
    </FormSheet>
  );
}
