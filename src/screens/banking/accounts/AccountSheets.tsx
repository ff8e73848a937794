import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { BankAccountKind, type BankAccount, type Entity } from '../../../api/generated/api.schemas';
import { createBankAccount, updateBankAccount } from '../../../api/generated/banking';
import {
  createOptionalOptionSchema,
  FormRow,
  FormSelectField,
  FormSheet,
  FormTextField,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { BANK_ACCOUNT_KIND_OPTIONS } from '../../../components/records/CreateRecordSheets';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useOrganization } from '../../../hooks/useOrganization';

const nameSchema = z.object({ name: z.string().trim().min(1, 'Enter a name.') });
const newAccountSchema = nameSchema.extend({
  kind: z.enum(BankAccountKind),
  currency: z.string(),
  ledgerAccount: createOptionalOptionSchema(),
});

export function NewAccountSheet({ entity, onClose }: { entity: Entity; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(newAccountSchema, {
    name: '',
    kind: 'bank',
    currency: entity.baseCurrency,
    ledgerAccount: null,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  async function saveAccount({ ledgerAccount, ...values }: z.output<typeof newAccountSchema>) {
    await createBankAccount(orgId, { ...values, entityId: entity.id, ledgerAccountId: ledgerAccount?.value });
    showToast(`${values.name} was added.`);
  }

  return (
    <FormSheet
      title="New bank account"
      subtitle={entity.name}
      {...{ form, onClose }}
      submitActions={[{ label: 'Add account', onSubmit: saveAccount }]}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="First Harbor Operating" />
      <FormRow>
        <FormSelectField
          control={control}
          name="kind"
          label="Kind"
          options={BANK_ACCOUNT_KIND_OPTIONS}
          onValueChange={() => form.setValue('ledgerAccount', null)}
        />
        <FormSelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </FormRow>
      <FormRecordPicker
        control={control}
        name="ledgerAccount"
        label="Ledger account"
        placeholder="Create a new one"
        kind="account"
        entityId={entity.id}
        filter={{ accountSubtype: kind === 'bank' ? 'cash' : 'credit_card' }}
        allowsCreate={false}
        clearLabel="Create a new one"
      />
      <Text variant="secondary">Choose a ledger account if your books already record this money.</Text>
    </FormSheet>
  );
}

export function RenameAccountSheet({ account, onClose }: { account: BankAccount; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(nameSchema, { name: account.name });
  const saveName = ({ name }: z.output<typeof nameSchema>) =>
    updateBankAccount(orgId, account.id, { version: account.version, name });
  return (
    <FormSheet title="Rename account" {...{ form, onClose }} submitActions={[{ label: 'Save', onSubmit: saveName }]}>
      <FormTextField control={form.control} name="name" label="Name" />
    </FormSheet>
  );
}
