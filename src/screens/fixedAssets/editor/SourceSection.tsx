import { useWatch, type Control } from 'react-hook-form';
import type { AssetBillLine, Entity } from '../../../api/generated/api.schemas';
import { FactList, FormAmountField, FormDateField, FormRow, FormSection, FormSelectField } from '../../../components';
import { formatAccountName, FormRecordPicker } from '../../../components/records';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { AssetValues } from './assetForm';

const SOURCE_OPTIONS = [
  { value: 'payment', label: 'Paid from an account', description: 'Posts the cost against a bank, card or loan' },
  { value: 'ledger', label: 'Already in the ledger', description: 'Posts nothing, as a journal has the cost' },
  { value: 'opening', label: 'From a previous system', description: 'Posts against Opening balance equity' },
] as const;

export function BillLineSection({ line }: { line: AssetBillLine }) {
  const account = formatAccountName(line.account);
  const effect = line.isCapitalized
    ? `The cost is already posted to ${account}.`
    : `Saving moves the cost out of ${account} into the asset account.`;
  return (
    <FormSection title="Purchase" icon="clipboard-text-outline" description={effect}>
      <FactList
        facts={[
          { label: line.billId ? 'Bill' : 'Receipt', value: `${line.billNumber}, ${formatDate(line.date)}` },
          { label: 'Vendor', value: line.vendorName },
          { label: 'Left to register', value: formatMoney(line.amount, line.currency) },
        ]}
      />
    </FormSection>
  );
}

/** How a new asset's cost reaches the ledger. */
export function SourceSection({ control, entity }: { control: Control<AssetValues>; entity: Entity }) {
  const source = useWatch({ control, name: 'source' });
  return (
    <FormSection title="Purchase" icon="cart-outline">
      <FormSelectField
        control={control}
        name="source"
        label="How it was acquired"
        options={SOURCE_OPTIONS}
        hint={SOURCE_OPTIONS.find(option => option.value === source)?.description}
      />
      {source === 'opening' ? (
        <FormRow stacksOnPhone>
          <FormDateField
            control={control}
            name="openingDate"
            label="Opening date"
            hint="The day of your opening balances"
          />
          <FormAmountField
            control={control}
            name="accumulated"
            label="Accumulated depreciation"
            currency={entity.baseCurrency}
            isOptional
          />
        </FormRow>
      ) : (
        <FormRow stacksOnPhone>
          {source === 'payment' && (
            <FormRecordPicker
              control={control}
              name="paymentAccount"
              kind="account"
              label="Paid from"
              entityId={entity.id}
              filter={{ excludeControl: true }}
            />
          )}
          <FormDateField
            control={control}
            name="acquisitionDate"
            label="Purchase date"
            isOptional
            hint="If it is not the in-service date"
          />
        </FormRow>
      )}
    </FormSection>
  );
}
