import { useFormContext, useWatch } from 'react-hook-form';
import type { Dimension } from '../../../api/generated/api.schemas';
import { useListTaxCodes } from '../../../api/generated/tax';
import {
  Amount,
  FormAmountField,
  FormPickerField,
  FormSelectField,
  PickerField,
  Text,
  tw,
  type Option,
  type PickerSource,
} from '../../../components';
import { FormRecordPicker, toAccountOption, useRecordSource, type RecordOption } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatNumber } from '../../../utils/money';
import { useProductLookup } from '../../inventory/products/useProductLookup';
import { ORDER_LINE_CODING } from '../documentDisplay';
import { DOCUMENT_SIDES } from '../documentSides';
import { calculateLineAmount } from '../linePricing';
import { PRICING_DECIMAL_COUNT, toPriceText, type DocumentValues } from './documentForm';
import type { EditorSubject } from './editorSubject';

const ORDER_LINE_ACCOUNT: Option = { value: '', label: ORDER_LINE_CODING };

interface LineFieldProps {
  index: number;
  subject: EditorSubject;
}

export function useTaxCodes(entityId: string) {
  return useListTaxCodes(useOrganization().orgId, { entity: entityId }).data?.items ?? [];
}

/** A line that bills a purchase order keeps that order's account and dimensions. */
function useIsCodingLocked({ index, subject }: LineFieldProps): boolean {
  const { control } = useFormContext<DocumentValues>();
  return Boolean(useWatch({ control, name: `lines.${index}.orderLineId` }) ?? subject.lockedReason);
}

/** Returns a function that fills an invoice line's empty description and price, and its account, from a product. */
function useProductDefaults(index: number) {
  const { getValues, setValue } = useFormContext<DocumentValues>();
  const loadProduct = useProductLookup();
  return async (option: Option | null) => {
    const product = await loadProduct(option);
    const line = getValues(`lines.${index}`);
    // The user may have chosen another product during the request.
    if (!product || line?.product?.value !== product.id) {
      return;
    }
    setValue(`lines.${index}.description`, line.description || product.name);
    if (!line.unitPrice && product.price && product.currency === getValues('currency')) {
      setValue(`lines.${index}.unitPrice`, toPriceText(product.price, product.currency), { shouldValidate: true });
    }
    if (product.incomeAccount) {
      setValue(`lines.${index}.account`, toAccountOption(product.incomeAccount), { shouldValidate: true });
    }
  };
}

export function LineDimensionField({ index, subject, kind }: LineFieldProps & { kind: Dimension }) {
  const { control } = useFormContext<DocumentValues>();
  const applyProductDefaults = useProductDefaults(index);
  return (
    <FormRecordPicker
      {...{ control, kind, entityId: subject.entity.id }}
      name={`lines.${index}.${kind}`}
      clearLabel="None"
      isDisabled={useIsCodingLocked({ index, subject })}
      onValueChange={kind === 'product' && subject.side === 'sales' ? applyProductDefaults : undefined}
    />
  );
}

/** Lists income accounts for an invoice and expense accounts for a bill. A search finds the others too. */
export function LineAccountField({ index, subject }: LineFieldProps) {
  const { control } = useFormContext<DocumentValues>();
  const { accountType } = DOCUMENT_SIDES[subject.side];
  const options = { kind: 'account', entityId: subject.entity.id } as const;
  const usualAccounts = useRecordSource({ ...options, filter: { excludeControl: true, accountType } });
  const allAccounts = useRecordSource({ ...options, filter: { excludeControl: true } });
  const source: PickerSource<RecordOption> = {
    ...usualAccounts,
    queryKey: [...usualAccounts.queryKey, 'documentLine'],
    searchOptions: (search, signal) => (search ? allAccounts : usualAccounts).searchOptions(search, signal),
  };
  const isDisabled = useIsCodingLocked({ index, subject });
  if (useWatch({ control, name: `lines.${index}.orderLineId` })) {
    return <PickerField label="Account" source={source} value={ORDER_LINE_ACCOUNT} onChange={() => {}} isDisabled />;
  }
  return <FormPickerField {...{ control, source, isDisabled }} name={`lines.${index}.account`} label="Account" />;
}

export function LinePriceField({ index, subject }: LineFieldProps) {
  const { control } = useFormContext<DocumentValues>();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <FormAmountField
      {...{ control, currency }}
      name={`lines.${index}.unitPrice`}
      label="Price"
      maxDecimals={PRICING_DECIMAL_COUNT}
      isDisabled={Boolean(subject.lockedReason)}
    />
  );
}

export function LineTaxField({ index, subject }: LineFieldProps) {
  const { control } = useFormContext<DocumentValues>();
  const name = `lines.${index}.taxCodeId` as const;
  const chosenId = useWatch({ control, name });
  const options = useTaxCodes(subject.entity.id)
    .filter(code => code.active || code.id === chosenId)
    .map(code => ({
      value: code.id,
      label: code.name,
      description: `${formatNumber(code.percent)}%, ${code.isInclusive ? 'included in' : 'added to'} the price`,
    }));
  return (
    <FormSelectField
      {...{ control, name }}
      label="Tax"
      options={[{ value: '', label: 'No tax' }, ...options]}
      isDisabled={Boolean(subject.lockedReason)}
    />
  );
}

export function LineAmount({ index }: { index: number }) {
  const { control } = useFormContext<DocumentValues>();
  const { amount, currency } = useWatch({
    control,
    name: [`lines.${index}`, 'currency'],
    compute: ([line, code]) => ({ amount: line && calculateLineAmount(line, code), currency: code }),
  });
  return (
    <Text weight="medium" align="right" style={tw`py-2 pr-2`}>
      {amount && <Amount value={amount} currency={currency} />}
    </Text>
  );
}
