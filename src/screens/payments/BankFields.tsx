import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { PaymentMethod } from '../../api/generated/api.schemas';
import {
  createDateSchema,
  createOptionSchema,
  FormDateField,
  FormPickerField,
  FormRow,
  FormSelectField,
  FormTextField,
} from '../../components';
import { useRecordSource, type RecordOption } from '../../components/records';
import { METHOD_LABELS } from './paymentDisplay';
import { useSoleBankAccount } from './useSoleBankAccount';

export const bankFieldsSchema = z.object({
  date: createDateSchema(),
  bankAccount: createOptionSchema<RecordOption>('Choose a bank account.'),
  method: z.enum(PaymentMethod).nullable(),
  reference: z.string().trim(),
});

type BankValues = z.input<typeof bankFieldsSchema>;

const METHOD_OPTIONS = Object.values(PaymentMethod).map(value => ({ value, label: METHOD_LABELS[value] }));

export function createBankValues(date: string): BankValues {
  return { date, bankAccount: null, method: null, reference: '' };
}

/** Without a method, the server takes the account's usual one: card or bank transfer. */
export function toBankInput({ date, bankAccount, method, reference }: z.output<typeof bankFieldsSchema>) {
  return { date, bankAccountId: bankAccount.value, method: method ?? undefined, reference: reference || undefined };
}

/** The fields of `bankFieldsSchema`, for a form that extends it. */
export function BankFields({ entityId, onAccountChange }: { entityId: string; onAccountChange?: () => void }) {
  const { control, getValues, setValue } = useFormContext<BankValues>();
  const source = useRecordSource({ kind: 'bankAccount', entityId });
  useSoleBankAccount(source, account => setValue('bankAccount', getValues('bankAccount') ?? account));
  return (
    <>
      <FormPickerField
        {...{ control, source }}
        name="bankAccount"
        label="Bank account"
        onValueChange={onAccountChange}
      />
      <FormRow>
        <FormDateField control={control} name="date" label="Date" />
        <FormSelectField
          control={control}
          name="method"
          label="Method"
          placeholder="Account's usual"
          options={METHOD_OPTIONS}
        />
      </FormRow>
      <FormTextField control={control} name="reference" label="Reference" isOptional />
    </>
  );
}
