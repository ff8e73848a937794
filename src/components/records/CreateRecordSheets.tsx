import { z } from 'zod';
import { createAccount } from '../../api/generated/accounts';
import { BankAccountKind, type AccountType } from '../../api/generated/api.schemas';
import { createBankAccount } from '../../api/generated/banking';
import { ACCOUNT_SUBTYPES, listSubtypeOptions } from '../../constants/accounts';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useEntityScope } from '../../hooks/useEntityScope';
import { FormSelectField, FormTextField } from '../forms/formFields';
import { FormRow } from '../forms/FormSection';
import { FormSheet } from '../forms/FormSheet';
import { useZodForm } from '../forms/useZodForm';
import { accountBasicsSchema } from './accountSchema';
import { toAccountOption, toRecordOption, type RecordOption } from './recordOptions';

interface CreateSheetProps {
  entityId: string;
  name: string;
  onCreate: (option: RecordOption) => void;
  onClose: () => void;
}

export function CreateAccountSheet(props: CreateSheetProps & { accountType?: AccountType }) {
  const { entityId, name, accountType, onCreate, onClose } = props;
  const { orgId } = useEntityScope(entityId);
  // A search such as "6250 Couriers" holds both the code and the name.
  const [, code = '', nameAfterCode = name] = /^(\d\S*)\s*(.*)$/.exec(name) ?? [];
  const form = useZodForm(accountBasicsSchema, { code, name: nameAfterCode, subtype: '' });

  async function saveAccount(values: z.output<typeof accountBasicsSchema>) {
    const { type } = ACCOUNT_SUBTYPES[values.subtype];
    onCreate(toAccountOption(await createAccount(orgId, { ...values, type, entityId })));
  }

  return (
    <FormSheet
      title="New account"
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Create account', onSubmit: saveAccount }]}
    >
      <FormTextField control={form.control} name="code" label="Code" autoCorrect={false} />
      <FormTextField control={form.control} name="name" label="Name" />
      <FormSelectField control={form.control} name="subtype" label="Type" options={listSubtypeOptions(accountType)} />
    </FormSheet>
  );
}

const bankAccountSchema = accountBasicsSchema
  .pick({ name: true })
  .extend({ kind: z.enum(BankAccountKind), currency: z.string() });

export const BANK_ACCOUNT_KIND_OPTIONS = [
  { value: 'bank', label: 'Bank account' },
  { value: 'credit_card', label: 'Credit card' },
];

export function CreateBankAccountSheet({ entityId, name, onCreate, onClose }: CreateSheetProps) {
  const { orgId, currency } = useEntityScope(entityId);
  const form = useZodForm(bankAccountSchema, { name, kind: 'bank', currency });

  async function saveBankAccount(values: z.output<typeof bankAccountSchema>) {
    const account = await createBankAccount(orgId, { ...values, entityId });
    onCreate(toRecordOption({ ...account, code: account.currency }));
  }

  return (
    <FormSheet
      title="New bank account"
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Create bank account', onSubmit: saveBankAccount }]}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormRow>
        <FormSelectField control={form.control} name="kind" label="Kind" options={BANK_ACCOUNT_KIND_OPTIONS} />
        <FormSelectField control={form.control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </FormRow>
    </FormSheet>
  );
}
