import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { AccountSubtype } from '../../../api/generated/api.schemas';
import { useListCustomReportAccounts } from '../../../api/generated/custom-reports';
import { FormMultiSelectField, FormRow, FormSelectField, FormTextField, type Option } from '../../../components';
import { ACCOUNT_SUBTYPES, listSubtypeOptions } from '../../../constants/accounts';
import { useOrganization } from '../../../hooks/useOrganization';
import { FILTER_DIMENSIONS, isDimension, listSplitOptions } from '../vocabulary';
import { NO_LIMIT, type RowValues } from './rowForm';

const SPLIT_OPTIONS = listSplitOptions(['account', 'entity', ...FILTER_DIMENSIONS]);
const LIMIT_OPTIONS = [
  ...['5', '10', '20', '50'].map(value => ({ value, label: `The largest ${value}` })),
  { value: NO_LIMIT, label: 'All' },
];

/** One option for each code. A chosen code that the member's entities lack stays a choice. */
function useAccountOptions(chosenCodes: readonly string[]): Option[] {
  const accounts = useListCustomReportAccounts(useOrganization().orgId).data?.items ?? [];
  const options = new Map<string, Option>();
  for (const { code, name, subtype } of accounts) {
    options.set(code, { value: code, label: `${code} ${name}`, description: ACCOUNT_SUBTYPES[subtype].label });
  }
  const missingCodes = chosenCodes.filter(code => !options.has(code));
  return [...missingCodes.map(code => ({ value: code, label: code })), ...options.values()];
}

export function AccountFields({ form }: { form: UseFormReturn<RowValues> }) {
  const { control } = form;
  const [codes, splitBy] = useWatch({ control, name: ['codes', 'splitBy'] });
  const suggestLabel = ([subtype]: AccountSubtype[]) => {
    if (subtype && !form.getValues('label')) {
      form.setValue('label', ACCOUNT_SUBTYPES[subtype].label);
    }
  };
  return (
    <>
      <FormMultiSelectField
        control={control}
        name="subtypes"
        label="Account groups"
        placeholder="None"
        hint="The row has every account that is in a group, chosen or in a range."
        options={listSubtypeOptions()}
        onValueChange={suggestLabel}
      />
      <FormRow stacksOnPhone>
        <FormMultiSelectField
          control={control}
          name="codes"
          label="Single accounts"
          placeholder="None"
          options={useAccountOptions(codes)}
        />
        <FormTextField
          control={control}
          name="ranges"
          label="Code ranges"
          placeholder="4000-4999, 7000-7099"
          autoCorrect={false}
          autoCapitalize="none"
        />
      </FormRow>
      <FormRow>
        <FormSelectField control={control} name="splitBy" label="Show as" options={SPLIT_OPTIONS} />
        {isDimension(splitBy) && (
          <FormSelectField control={control} name="limit" label="List" options={LIMIT_OPTIONS} />
        )}
      </FormRow>
    </>
  );
}
