import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useGetVendorSuggestion } from '../../../api/generated/spend-settings';
import { FormPickerField } from '../../../components';
import { toAccountOption } from '../../../components/records';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOrganization } from '../../../hooks/useOrganization';
import { useCategorySource } from '../spendOptions';
import type { RequestValues } from './requestForm';

/** The account that the server charges when none is chosen. */
export const DEFAULT_CATEGORY_NAME = 'General expenses';

interface CategoryFieldProps {
  entityId: string;
  index: number;
  hint?: string;
  onValueChange?: () => void;
}

export function CategoryField({ entityId, index, ...fieldProps }: CategoryFieldProps) {
  return (
    <FormPickerField
      {...fieldProps}
      control={useFormContext<RequestValues>().control}
      name={`lines.${index}.account`}
      label="Category"
      placeholder={DEFAULT_CATEGORY_NAME}
      source={useCategorySource(entityId)}
    />
  );
}

/** The category of a one-line request. It follows the vendor's last account until the user chooses one. */
export function SuggestedCategoryField({ entityId }: { entityId: string }) {
  const { orgId } = useOrganization();
  const { control, getValues, setValue } = useFormContext<RequestValues>();
  const [typedName, account] = useWatch({ control, name: ['vendorName', 'lines.0.account'] });
  const vendorName = useDebouncedValue(typedName.trim());
  const query = useGetVendorSuggestion(
    orgId,
    { entity: entityId, vendorName },
    { query: { enabled: vendorName !== '' } },
  );
  const suggestion = query.data?.account;
  const isChosen = useRef(getValues('lines.0.account') !== null);

  useEffect(() => {
    if (!isChosen.current && getValues('lines.0.account')?.value !== suggestion?.id) {
      setValue('lines.0.account', suggestion ? toAccountOption(suggestion) : null);
    }
  }, [suggestion, getValues, setValue]);

  return (
    <CategoryField
      entityId={entityId}
      index={0}
      hint={suggestion && suggestion.id === account?.value ? 'Last used for this vendor' : undefined}
      onValueChange={() => {
        isChosen.current = true;
      }}
    />
  );
}
