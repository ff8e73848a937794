import { useFormContext, useWatch } from 'react-hook-form';
import { useListTaxCodes } from '../../../api/generated/tax';
import {
  Amount,
  FormAmountField,
  FormPickerField,
  FormSelectField,
  Text,
  tw,
  type PickerSource,
} from '../../../components';
import { useRecordSource, type RecordOption } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatNumber } from '../../../utils/money';
import { DOCUMENT_SIDES } from '../documentSides';
import { calculateLineAmount } from '../linePricing';
import { PRICING_DECIMAL_COUNT, type DocumentValues } from './documentForm';
import type { EditorSubject } from './editorSubject';

interface LineFieldProps {
  index: number;
  subject: EditorSubject;
}

export function useTaxCodes(entityId: string) {
  return useListTaxCodes(useOrganization().orgId, { entity: entityId }).data?.items ?? [];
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
  return (
    <FormPickerField
      {...{ control, source }}
      name={`lines.${index}.account`}
      label="Account"
      isDisabled={Boolean(subject.lockedReason)}
    />
  );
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
  const [line, currency] = useWatch({ control, name: [`lines.${index}`, 'currency'] });
  const amount = line && calculateLineAmount(line, currency);
  return (
    <Text weight="medium" align="right" style={tw`py-2 pr-2`}>
      {amount && <Amount value={amount} currency={currency} />}
    </Text>
  );
}
