import { useFormContext, useWatch } from 'react-hook-form';
import { createAccount, updateAccount } from '../../api/generated/accounts';
import { AccountSubtype, Dimension, type Account, type Entity } from '../../api/generated/api.schemas';
import {
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormSwitch,
  FormTextField,
  showToast,
  useZodForm,
} from '../../components';
import { formatAccountName, FormRecordPicker, RECORD_KINDS } from '../../components/records';
import { ACCOUNT_SUBTYPES, listSubtypeOptions } from '../../constants/accounts';
import { useOrganization } from '../../hooks/useOrganization';
import { parseEnumValue } from '../../utils/routeParams';
import {
  accountSchema,
  getAccountValues,
  toAccountRequest,
  type AccountValues,
  type ValidAccountValues,
} from './accountForm';

const DIMENSION_OPTIONS = [
  { value: '', label: 'Nothing' },
  ...Object.values(Dimension).map(value => ({ value, label: RECORD_KINDS[value].label })),
];

const CASH_FLOW_OPTIONS = [
  { value: '', label: 'Usual for this type' },
  { value: 'operating', label: 'Operating' },
  { value: 'investing', label: 'Investing' },
  { value: 'financing', label: 'Financing' },
  { value: 'cash', label: 'Cash' },
];

interface AccountFieldsProps {
  entity: Entity;
  /** The account to edit. Without it, the form makes a new one. */
  account?: Account;
}

function getTypeHint(account: Account | undefined): string | undefined {
  if (account?.systemRole) {
    return 'Ledgerspan posts to this account, so its type is fixed.';
  }
  return account?.hasPostings ? `It has postings, so it stays in ${account.type} accounts.` : undefined;
}

function IdentityFields({ entity, account }: AccountFieldsProps) {
  const { control, setValue } = useFormContext<AccountValues>();
  const subtype = parseEnumValue(AccountSubtype, useWatch({ control, name: 'subtype' }));
  const accountType = subtype && ACCOUNT_SUBTYPES[subtype].type;

  function resetDependentFields(nextSubtype: AccountSubtype) {
    if (nextSubtype !== subtype) {
      setValue('cashFlowClass', '');
    }
    if (ACCOUNT_SUBTYPES[nextSubtype].type !== accountType) {
      setValue('parent', null);
    }
  }

  return (
    <FormSection title="Account" icon="file-tree-outline">
      <FormRow stacksOnPhone>
        <FormTextField control={control} name="code" label="Code" autoCorrect={false} />
        <FormTextField control={control} name="name" label="Name" />
      </FormRow>
      <FormRow stacksOnPhone>
        <FormSelectField
          control={control}
          name="subtype"
          label="Type"
          options={listSubtypeOptions(account?.hasPostings ? account.type : undefined)}
          isDisabled={Boolean(account?.systemRole)}
          hint={getTypeHint(account)}
          onValueChange={resetDependentFields}
        />
        <FormRecordPicker
          control={control}
          name="parent"
          label="Parent account"
          kind="account"
          entityId={entity.id}
          filter={{ accountType }}
          allowsCreate={false}
          isOptional
          isDisabled={!accountType}
          placeholder={accountType ? 'None' : 'Choose a type first'}
        />
      </FormRow>
      <FormTextField control={control} name="description" label="Description" isOptional />
    </FormSection>
  );
}

function RuleFields({ isSystem }: { isSystem: boolean }) {
  const { control } = useFormContext<AccountValues>();
  return (
    <FormSection title="Rules" icon="tune-variant">
      <FormRow stacksOnPhone>
        <FormSelectField
          control={control}
          name="requiredDimension"
          label="Every line must name"
          options={DIMENSION_OPTIONS}
          hint="Keeps amounts out of Unassigned in profitability."
        />
        <FormSelectField control={control} name="cashFlowClass" label="Cash flow section" options={CASH_FLOW_OPTIONS} />
      </FormRow>
      <FormSwitch
        control={control}
        name="isControl"
        label="Control account"
        description="Only documents post to it. Manual journals are refused."
        isDisabled={isSystem}
      />
      <FormSwitch
        control={control}
        name="isIntercompany"
        label="Intercompany account"
        description="Holds amounts with the group's other entities."
        isDisabled={isSystem}
      />
    </FormSection>
  );
}

export function AccountEditor({ entity, account, onSaved }: AccountFieldsProps & { onSaved: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(accountSchema, getAccountValues(account));

  async function saveAccount(values: ValidAccountValues) {
    const request = toAccountRequest(values);
    await (account
      ? updateAccount(orgId, account.id, { ...request, version: account.version })
      : createAccount(orgId, { ...request, entityId: entity.id }));
    showToast(`${formatAccountName(values)} was saved.`);
    onSaved();
  }

  return (
    <FormScreen
      title={account ? 'Edit account' : 'New account'}
      subtitle={entity.name}
      history={account && { type: 'account', id: account.id }}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveAccount }]}
    >
      <IdentityFields entity={entity} account={account} />
      <RuleFields isSystem={Boolean(account?.systemRole)} />
    </FormScreen>
  );
}
